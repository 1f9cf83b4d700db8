import { PAGE_MARGIN_PT, type PaperSize } from '../../services/documents';
import { html, type Html } from './html';

/** Uses no colour, so the report reads on any printer, and forces no break, so no page is blank. */
export function renderStyles(paperSize: PaperSize): Html {
  return html`<style>
    @page {
      size: ${paperSize};
      margin: ${PAGE_MARGIN_PT}pt;
    }
    html {
      font:
        9.5pt/1.35 -apple-system,
        Roboto,
        sans-serif;
    }
    html:lang(zh-Hans) {
      font-family: -apple-system, Roboto, 'PingFang SC', 'Noto Sans CJK SC', sans-serif;
    }
    html:lang(zh-Hant) {
      font-family: -apple-system, Roboto, 'PingFang TC', 'Noto Sans CJK TC', sans-serif;
    }
    body,
    h1,
    p {
      margin: 0;
    }
    h1 {
      font-size: 18pt;
    }
    h2 {
      margin: 0 0 3pt;
      border-bottom: 1pt solid black;
      font-size: 10.5pt;
    }
    header {
      display: flex;
      justify-content: space-between;
      align-items: baseline;
    }
    section {
      padding-top: 9pt;
    }
    section,
    tr {
      break-inside: avoid;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    th,
    td {
      padding: 1.5pt 10pt 1.5pt 0;
      border-bottom: 0.5pt solid #bbb;
      text-align: left;
      vertical-align: top;
    }
    th,
    .note {
      color: #333;
      font-size: 8.5pt;
      font-weight: normal;
    }
    th,
    .nowrap {
      white-space: nowrap;
    }
    .note {
      margin-top: 2pt;
    }
    .name {
      overflow-wrap: anywhere;
    }
    .patient {
      font-size: 12pt;
    }
    .latest,
    .counts {
      display: flex;
      gap: 20pt;
    }
    .latest .value {
      font-size: 22pt;
      line-height: 1.2;
    }
    .counts section {
      flex: 1;
      font-size: 14pt;
    }
    .legend {
      display: flex;
      flex-wrap: wrap;
      column-gap: 12pt;
    }
    .legend svg {
      width: 11pt;
      height: 11pt;
      vertical-align: top;
    }
    .chart {
      display: block;
      margin-top: 6pt;
      width: 100%;
      overflow: visible;
    }
    .grid {
      stroke: #ddd;
    }
    .flare {
      fill: #ccc;
      stroke: #777;
      stroke-width: 0.5;
    }
    .line,
    .target,
    .dose {
      fill: none;
      stroke: black;
      stroke-width: 1.5;
    }
    .target {
      stroke-dasharray: 8 4;
    }
    .dose {
      stroke-dasharray: 1.5 3;
    }
    .dose-label {
      font-weight: bold;
      text-anchor: middle;
    }
  </style>`;
}
