import { lightColors as colors } from "@/theme/colors"

import { html } from "./html"
import { pdfPage } from "./pdfPage"

/** System fonts cover every script and emoji, and need no network. */
export const sessionDocumentStyles = html`<style>
  @page {
    size: A4;
    margin: ${pdfPage.margin}pt;
    @bottom-right {
      content: counter(page) " / " counter(pages);
      color: ${colors.textSecondary};
      font: 8pt sans-serif;
    }
  }
  * {
    margin: 0;
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
  }
  body {
    color: ${colors.text};
    font:
      10.5pt/1.5 -apple-system,
      Roboto,
      "Helvetica Neue",
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 22pt;
    line-height: 1.25;
  }
  h2 {
    margin: 22pt 0 10pt;
    padding-bottom: 4pt;
    border-bottom: 1px solid ${colors.border};
    color: ${colors.accent};
    font-size: 13pt;
    break-after: avoid;
  }
  h3,
  dt,
  .caption {
    color: ${colors.textSecondary};
    font-size: 8.5pt;
  }
  h3 {
    margin-top: 7pt;
    break-after: avoid;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    margin: 14pt 0 6pt;
  }
  dl div {
    width: 33.3%;
    padding: 0 10pt 8pt 0;
  }
  dd {
    font-weight: 600;
  }
  ul {
    padding-left: 14pt;
  }
  blockquote {
    margin-top: 2pt;
    padding-left: 8pt;
    border-left: 2pt solid ${colors.accent};
  }
  .brand {
    margin-bottom: 8pt;
    color: ${colors.accent};
    font-size: 13pt;
    font-weight: 700;
  }
  .secondary {
    color: ${colors.textSecondary};
  }
  .notice {
    padding: 8pt 12pt;
    border-radius: 8pt;
    background: ${colors.accentSurface};
    font-size: 9.5pt;
  }
  .line {
    min-height: 0.7em;
    white-space: pre-wrap;
  }
  .row {
    display: flex;
    margin-top: 8pt;
    break-inside: avoid;
  }
  .row-label {
    flex: none;
    width: 78pt;
    padding-right: 10pt;
    line-height: 1.35;
  }
  .row-content {
    flex: 1;
  }
  .mean-rating {
    color: ${colors.accent};
    font-size: 26pt;
    font-weight: 700;
    line-height: 1.1;
  }
  .footnote {
    margin-top: 8pt;
  }
  .exchange {
    margin-bottom: 16pt;
    break-inside: avoid;
  }
  .card {
    margin: 6pt 0 4pt;
    padding: 9pt 12pt;
    border-radius: 8pt;
    background: ${colors.background};
    font-size: 9.5pt;
  }
  .card-header {
    display: flex;
    justify-content: space-between;
    color: ${colors.accent};
    font-weight: 700;
  }
</style>`
