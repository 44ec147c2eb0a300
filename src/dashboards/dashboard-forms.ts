import { z } from 'zod';
import { chartSettingsSchema } from '../charts/chart-settings';
import { t } from '../i18n';
import type { Dashboard } from './dashboard';

const MAX_NAME_LENGTH = 60;
const MAX_TITLE_LENGTH = 120;
const MAX_SQL_LENGTH = 20_000;

function buildTextSchema(
  maxLength: number,
  requiredMessage: string,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, t('dashboards.validation.tooLong', { maxLength }));
}

/** Names are unique, ignoring case, because they identify dashboards in lists. */
export function buildNameSchema(otherDashboards: Dashboard[]): z.ZodString {
  const usedNames = otherDashboards.map(({ name }) => name.toLowerCase());
  return buildTextSchema(
    MAX_NAME_LENGTH,
    t('dashboards.validation.nameRequired'),
  ).refine(
    name => !usedNames.includes(name.toLowerCase()),
    t('dashboards.validation.nameTaken'),
  );
}

const widgetFormSchema = z.object({
  title: buildTextSchema(
    MAX_TITLE_LENGTH,
    t('dashboards.validation.titleRequired'),
  ),
  sql: buildTextSchema(MAX_SQL_LENGTH, t('dashboards.validation.sqlRequired')),
  settings: chartSettingsSchema,
  /** An id that no dashboard has creates one, named `dashboardName`. */
  dashboardId: z.string(),
  dashboardName: z.string().trim(),
});

export type WidgetForm = z.infer<typeof widgetFormSchema>;

export function buildWidgetFormSchema(
  dashboards: Dashboard[],
): typeof widgetFormSchema {
  return widgetFormSchema.superRefine((form, context) => {
    if (dashboards.some(({ id }) => id === form.dashboardId)) {
      return;
    }
    const { error } = buildNameSchema(dashboards).safeParse(form.dashboardName);
    for (const { message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['dashboardName'], message });
    }
  });
}

/** Turns a question, which can be long and have several lines, into a valid title. */
export function suggestTitle(question: string): string {
  const title = question.replace(/\s+/g, ' ').trim();
  return title.length <= MAX_TITLE_LENGTH
    ? title
    : `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(/ \S*$/, '')}…`;
}
