import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';
import { isAllowedLink, isOwnMediaPath } from '../../domain/links/markdownUrls';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { ArabicText, screenStyles } from '../ui';
import { MarkdownImage } from './MarkdownImage';
import { compactMarkdownStyles, markdownStyles } from './markdownStyles';

const parser = MarkdownIt({ html: false, linkify: true });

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
    if (!isAllowedLink(url)) return <Text key={key}>{children}</Text>;
    return (
      <Text
        key={key}
        role="link"
        onPress={() => openUrl(url)}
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
      return isOwnMediaPath(path) ? (
        <MarkdownImage key={key} path={path} description={description} />
      ) : null;
    },
  };
}

/** Markdown with no raw HTML, only https, mailto and tel links, and only our own images. */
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
      markdownit={parser}
      rules={createRules(openUrl)}
      style={isCompact ? compactMarkdownStyles : markdownStyles}
    >
      {text}
    </Markdown>
  );
});
