import { Link } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Text as InlineText, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { parseMarkdown, type MarkdownNode } from '@/lib/domain/markdown';
import { isRightToLeft } from '@/lib/domain/text';

/** The typeface has no bold weight, so colour carries most of the emphasis. */
const INLINE_CLASSES: Record<string, string> = {
  strong: 'font-medium text-orange',
  em: 'italic text-yellow',
};

function renderInline(node: MarkdownNode, index: number): ReactNode {
  if (node.tag === 'text') return node.text;
  if (node.tag === 'a') {
    return (
      <Link
        key={index}
        href={String(node.attributes.href)}
        target="_blank"
        rel="noopener noreferrer"
      >
        <InlineText className="text-cyan underline">{node.children.map(renderInline)}</InlineText>
      </Link>
    );
  }
  return (
    <InlineText key={index} className={INLINE_CLASSES[node.tag]}>
      {node.children.map(renderInline)}
    </InlineText>
  );
}

/** `rowClass` puts bullets and quote bars on the side that the note's script starts from. */
function renderBlocks(nodes: MarkdownNode[], rowClass: string): ReactElement[] {
  return nodes.map((node, index) => <Block key={index} node={node} rowClass={rowClass} />);
}

function Block({ node, rowClass }: { node: MarkdownNode; rowClass: string }): ReactElement {
  if (node.tag === 'p') {
    return (
      <Text size="reading" selectable>
        {node.children.map(renderInline)}
      </Text>
    );
  }
  if (node.tag === 'blockquote') {
    return (
      <View className={`gap-4 ${rowClass}`}>
        <View className="w-0.5 bg-decoration" />
        <View className="flex-1 gap-2">{renderBlocks(node.children, rowClass)}</View>
      </View>
    );
  }
  const firstNumber = Number(node.attributes.start ?? 1);
  return (
    <View role="list">
      {node.children.map((item, index) => (
        <View key={index} role="listitem" className={`gap-2 ${rowClass}`}>
          <Text size="reading" tone="purple">
            {node.tag === 'ol' ? `${firstNumber + index}.` : '•'}
          </Text>
          <View className="flex-1">{renderBlocks(item.children, rowClass)}</View>
        </View>
      ))}
    </View>
  );
}

export function Markdown({ source }: { source: string }): ReactElement {
  const blocks = useMemo(() => parseMarkdown(source), [source]);
  const rowClass = isRightToLeft(source) ? 'flex-row-reverse' : 'flex-row';
  return <View className="gap-3">{renderBlocks(blocks, rowClass)}</View>;
}
