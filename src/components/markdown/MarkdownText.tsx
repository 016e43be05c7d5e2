import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import {
  MARKDOWN_IMAGE_PATTERN,
  MARKDOWN_LINK_PATTERN,
} from '../../domain/api/rules.generated';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { ArabicText, guardDoubleTap, screenStyles } from '../ui';
import { MarkdownImage } from './MarkdownImage';
import { markdownParser, normalizeMarkdown } from './markdownParser';
import { compactMarkdownStyles, markdownStyles } from './markdownStyles';

/** Arabic letters and marks, with no Latin letter. */
const ARABIC_TEXT = /^(?=.*[\u0621-\u064a])[^A-Za-z]+$/s;

/** The interface font lacks the marks of Quranic text. */
const renderTextGroup: RenderRules['textgroup'] = (node, children) => {
  const isPlain = node.children.every(({ type }) => type === 'text');
  const text = node.children.map(({ content }) => content).join('');
  return isPlain && ARABIC_TEXT.test(text) ? (
    <ArabicText
      key={node.key}
      script="quran"
      size={21}
      style={screenStyles.fill}
    >
      {text}
    </ArabicText>
  ) : (
    <Text key={node.key}>{children}</Text>
  );
};

function createRules(openUrl: (url: string) => void): RenderRules {
  const renderLink: RenderRules['link'] = ({ key, attributes }, children) => {
    const url = String(attributes.href);
    if (!MARKDOWN_LINK_PATTERN.test(url))
      return <Text key={key}>{children}</Text>;
    return (
      <Text
        key={key}
        role="link"
        onPress={guardDoubleTap(() => openUrl(url))}
        style={[markdownStyles.link, { textDecorationLine: 'underline' }]}
      >
        {children}
      </Text>
    );
  };
  return {
    link: renderLink,
    textgroup: renderTextGroup,
    blocklink: (_node, children) => children,
    image: ({ key, attributes, children }) => {
      const path = String(attributes.src);
      const description = children.map((child) => child.content).join('');
      return MARKDOWN_IMAGE_PATTERN.test(path) ? (
        <MarkdownImage key={key} path={path} description={description} />
      ) : null;
    },
  };
}

/** Markdown with no raw HTML, only web, mailto and tel links, and only our own images. */
export const MarkdownText = memo(function MarkdownText({
  text,
  isCompact = false,
}: {
  text: string;
  /** For a few lines inside a card, rather than an article. */
  isCompact?: boolean;
}): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Markdown
      markdownit={markdownParser}
      rules={createRules(openUrl)}
      style={isCompact ? compactMarkdownStyles : markdownStyles}
    >
      {normalizeMarkdown(text)}
    </Markdown>
  );
});
