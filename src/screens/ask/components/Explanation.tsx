import { useMemo, type ReactNode } from 'react';
import Markdown, {
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../theme/ThemeProvider';

/** Without the image, link and typographer rules, model output can fetch, open and rewrite nothing. */
const PARSER = MarkdownIt('zero').enable([
  'backticks',
  'emphasis',
  'escape',
  'list',
  'newline',
]);

const RULES: RenderRules = {
  code_inline: node => (
    <Text key={node.key} variant="code">
      {node.content}
    </Text>
  ),
};

interface Props {
  markdown: string;
}

export function Explanation({ markdown }: Props): ReactNode {
  const { foreground } = usePalette();
  const style = useMemo(
    () => ({
      body: { color: foreground, fontSize: 15, lineHeight: 21, gap: 8 },
      paragraph: { marginTop: 0, marginBottom: 0 },
    }),
    [foreground],
  );
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={style}>
      {markdown}
    </Markdown>
  );
}
