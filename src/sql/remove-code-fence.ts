const CODE_FENCE = /^```(?:[ \t]*(?:\w*sql|mariadb)\s)?([^]*)```$/i;

/** Trims `text` and removes one Markdown code fence that encloses all of it. */
export function removeCodeFence(text: string): string {
  const trimmedText = text.trim();
  return CODE_FENCE.exec(trimmedText)?.[1]?.trim() ?? trimmedText;
}
