import BoldIcon from '@mui/icons-material/FormatBold';
import ItalicIcon from '@mui/icons-material/FormatItalic';
import BulletedListIcon from '@mui/icons-material/FormatListBulleted';
import NumberedListIcon from '@mui/icons-material/FormatListNumbered';
import QuoteIcon from '@mui/icons-material/FormatQuote';
import ImageIcon from '@mui/icons-material/ImageOutlined';
import LinkIcon from '@mui/icons-material/Link';
import TitleIcon from '@mui/icons-material/Title';
import {
  commands,
  type ICommand,
  type MDEditorProps,
} from '@uiw/react-md-editor/nohighlight';
import type { ElementType } from 'react';
import { renderMarkdownHtml } from '../../../src/http/markdownHtml';

function createCommand(
  command: ICommand,
  label: string,
  Icon: ElementType,
): ICommand {
  return {
    ...command,
    icon: <Icon fontSize="small" />,
    buttonProps: { 'aria-label': label, title: label },
  };
}

const linkCommand: ICommand = {
  name: 'link',
  keyCommand: 'link',
  execute: ({ selectedText }, textArea) => {
    const { selection } = textArea.replaceSelection(
      `[${selectedText || 'texte du lien'}](https://)`,
    );
    textArea.setSelectionRange({
      start: selection.end - 1,
      end: selection.end - 1,
    });
  },
};

export const textCommands = [
  createCommand(commands.heading2, 'Intertitre', TitleIcon),
  createCommand(commands.bold, 'Gras', BoldIcon),
  createCommand(commands.italic, 'Italique', ItalicIcon),
  createCommand(commands.quote, 'Citation', QuoteIcon),
  createCommand(
    commands.unorderedListCommand,
    'Liste à puces',
    BulletedListIcon,
  ),
  createCommand(
    commands.orderedListCommand,
    'Liste numérotée',
    NumberedListIcon,
  ),
  createCommand(linkCommand, 'Lien', LinkIcon),
];

export function createImageCommand(execute: () => void): ICommand {
  return createCommand(
    { name: 'image', keyCommand: 'image', execute },
    'Insérer une image',
    ImageIcon,
  );
}

/** Replaces the editor's own preview, whose Markdown rules are not the app's. */
export const editorComponents: MDEditorProps['components'] = {
  preview: (source) => (
    <div
      className="wmde-markdown"
      dangerouslySetInnerHTML={{ __html: renderMarkdownHtml(source) }}
    />
  ),
};
