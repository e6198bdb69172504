import { Link } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Text as InlineText, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { parseMarkdown, type MarkdownNode } from '@/lib/domain/markdown';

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

function renderBlock(node: MarkdownNode, index: number): ReactElement {
  if (node.tag === 'p') {
    return (
      <Text key={index} size="reading" selectable>
        {node.children.map(renderInline)}
      </Text>
    );
  }
  if (node.tag === 'blockquote') {
    return (
      <View key={index} className="gap-2 border-l-2 border-decoration pl-4">
        {node.children.map(renderBlock)}
      </View>
    );
  }
  const firstNumber = Number(node.attributes.start ?? 1);
  return (
    <View key={index} role="list">
      {node.children.map((item, itemIndex) => (
        <View key={itemIndex} role="listitem" className="flex-row gap-2">
          <Text size="reading" tone="purple">
            {node.tag === 'ol' ? `${firstNumber + itemIndex}.` : '•'}
          </Text>
          <View className="flex-1">{item.children.map(renderBlock)}</View>
        </View>
      ))}
    </View>
  );
}

export function Markdown({ source }: { source: string }): ReactElement {
  const blocks = useMemo(() => parseMarkdown(source), [source]);
  return <View className="gap-3">{blocks.map(renderBlock)}</View>;
}
