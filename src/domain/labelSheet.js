import { range } from 'd3-array';
import escapeHtml from 'escape-html';
import { toString as renderQrCode } from 'qrcode';

const COLUMN_COUNT = 3;
const LABELS_PER_PAGE = 30;
const QUIET_ZONE_MODULES = 4;
const LONG_NAME_LENGTH = 48;

// A page of 186 by 240 mm fits the printable area of both A4 and Letter paper.
const STYLE_SHEET = `
  @page { margin: 10mm; }
  body { margin: 0; color: black; background: white; font-family: Helvetica, Roboto, sans-serif; }
  section { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, 62mm); justify-content: center; }
  section + section { break-before: page; }
  figure { display: flex; align-items: center; height: 24mm; margin: 0; overflow: hidden;
    box-sizing: border-box; border: 0.1mm dashed silver; break-inside: avoid; }
  svg { flex: none; width: 23mm; height: 23mm; }
  figcaption { padding-right: 2mm; font-size: 10pt; font-weight: bold; white-space: pre-wrap;
    overflow-wrap: anywhere; }
  figcaption.long { font-size: 7pt; }
`;

export const countLabelPages = (labelCount) => Math.ceil(labelCount / LABELS_PER_PAGE);

const renderLabel = async ({ name, code }) => {
  const qrCode = await renderQrCode(code, { type: 'svg', margin: QUIET_ZONE_MODULES });
  const classAttribute = name.length > LONG_NAME_LENGTH ? ' class="long"' : '';
  return `<figure>${qrCode}<figcaption${classAttribute}>${escapeHtml(name)}</figcaption></figure>`;
};

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Resolves to an HTML document with a label for each of `items`, or to null if `signal` aborts. */
export const renderLabelSheet = async (items, signal) => {
  const pages = [];
  for (const startIndex of range(0, items.length, LABELS_PER_PAGE)) {
    // Encoding is CPU-bound, and a long list must not block touch handling.
    if (startIndex > 0) await yieldToEventLoop();
    if (signal?.aborted) return null;
    const pageItems = items.slice(startIndex, startIndex + LABELS_PER_PAGE);
    const labels = await Promise.all(pageItems.map(renderLabel));
    pages.push(`<section>${labels.join('')}</section>`);
  }
  return `<!DOCTYPE html>
<html>
<head><meta charset="utf-8"><title>Gear labels</title><style>${STYLE_SHEET}</style></head>
<body>${pages.join('')}</body>
</html>`;
};
