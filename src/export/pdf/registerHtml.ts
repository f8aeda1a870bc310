import { formatDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { layoutText } from './blocks';
import { paginateSections } from './pagination';
import { DOCUMENT_TITLE, type RegisterDocument } from '../registerDocument';
import { layoutRegisterSections } from './registerSections';
import { CONTENT_HEIGHT, CONTENT_WIDTH, PAGE_WIDTH, STYLESHEET } from './stylesheet';

const FOOTER_GAP = 12;
const PAGE_NUMBER_WIDTH = 140;

/** Returns a page box for each landscape A4 sheet, because iOS neither repeats headers nor numbers pages. */
export function renderRegisterHtml(register: RegisterDocument): string {
  const footerText = joinDetails([
    DOCUMENT_TITLE,
    register.keeperNumber ? `Keeper number ${register.keeperNumber}` : register.keeperName,
    `Exported from Equistre on ${formatDate(register.exportedAt)}`,
  ]);
  const footer = layoutText(footerText, 'muted', CONTENT_WIDTH - PAGE_NUMBER_WIDTH);
  const pages = paginateSections(
    layoutRegisterSections(register),
    CONTENT_HEIGHT - FOOTER_GAP - footer.height,
  );
  const pageBoxes = pages.map((page, index) => {
    const pageNumber = layoutText(`Page ${index + 1} of ${pages.length}`, 'strong');
    return `<div class="page"><section>${page.html}</section><footer>${footer.html}${pageNumber.html}</footer></div>`;
  });

  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAGE_WIDTH}">
<title>${DOCUMENT_TITLE}</title>
<style>${STYLESHEET}</style>
</head>
<body>
${pageBoxes.join('\n')}
</body>
</html>`;
}
