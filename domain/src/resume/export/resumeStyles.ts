export const RESUME_PAGE_MARGIN_PT = 48;

// System fonts cover every script and need no network. A role's heading stays with the start of its description.
export const RESUME_STYLES = `
  @page { margin: ${RESUME_PAGE_MARGIN_PT}pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: none; }
  body {
    color: #1a1a1a;
    font: 10pt/1.5 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  h1, h3, p { unicode-bidi: plaintext; text-align: left; }
  header { padding-bottom: 12pt; border-bottom: 2pt solid #7e22ce; }
  h1 { font-size: 26pt; line-height: 1.25; }
  .headline { margin-top: 2pt; color: #7e22ce; font-size: 12.5pt; font-weight: 600; line-height: 1.35; }
  .contact { display: flex; flex-wrap: wrap; column-gap: 16pt; margin-top: 6pt; color: #4b5160; }
  h2 {
    margin: 20pt 0 9pt;
    padding-bottom: 3pt;
    border-bottom: 0.75pt solid #e9d5ff;
    color: #7e22ce;
    font-size: 9pt;
    letter-spacing: 0.08em;
    text-transform: uppercase;
    break-after: avoid;
  }
  article + article { margin-top: 12pt; }
  .entry-heading { break-inside: avoid; break-after: avoid; }
  .entry-heading:last-child { break-after: auto; }
  .title-row { display: flex; align-items: baseline; justify-content: space-between; gap: 16pt; }
  h3 { font-size: 11pt; line-height: 1.35; }
  .period { flex: none; color: #4b5160; font-size: 9.5pt; }
  .organization { color: #4b5160; font-weight: 600; }
  .description { margin-top: 3pt; }
  .description p { min-height: 0.5em; }
  .description .bullet { display: list-item; margin-left: 12pt; }
  .skill-row { display: flex; gap: 12pt; break-inside: avoid; }
  .skill-row + .skill-row { margin-top: 4pt; }
  .skill-row b { flex: none; width: 62pt; }
`;
