/* The quote and the orders, on screen and on A4. Nothing depends on printed backgrounds. */
.sheet {
  width: 210mm;
  max-width: calc(100% - 32px);
  min-height: 297mm;
  margin: 32px auto;
  padding: 16mm;
  border-radius: 4px;
  background: var(--surface);
  box-shadow:
    0 1px 2px #15202b1a,
    0 8px 32px #15202b14;
  font-size: 9pt;
  line-height: 1.45;
}
.sheet h2 {
  margin-bottom: 1mm;
  font-size: 9pt;
  break-after: avoid;
}
.multiline {
  white-space: pre-line;
}
.letterhead {
  display: flex;
  gap: 10mm;
  justify-content: space-between;
  padding-bottom: 5mm;
  border-bottom: 1.5pt solid var(--primary);
}
.company-name {
  font-size: 16pt;
  font-weight: 600;
  line-height: 1.25;
}
.company-details {
  display: flex;
  gap: 8mm;
  margin-top: 1.5mm;
  color: var(--text-secondary);
  font-size: 8.5pt;
}
.letterhead h1 {
  flex: none;
  color: var(--primary);
  font-size: 22pt;
  line-height: 1;
  text-align: right;
}
.letterhead h1 span {
  display: block;
  margin-top: 2mm;
  color: var(--text);
  font-size: 11pt;
  font-weight: 500;
}
.summary {
  margin: 6mm 0;
}
.summary dl {
  display: grid;
  grid-template-columns: 2fr 1.5fr 1fr;
  gap: 4mm 8mm;
}
.summary dt {
  color: var(--text-secondary);
  font-size: 8pt;
}
.summary strong {
  display: block;
  font-size: 13pt;
  line-height: 1.3;
}
.with-picture {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8mm;
}
.with-picture img {
  order: 1;
  max-width: 112mm;
  max-height: 72mm;
  border-radius: 2.5mm;
}
.with-picture dl {
  grid-template-columns: 1fr;
  grid-template-rows: 1fr;
}
.sheet table {
  border-collapse: collapse;
}
.sheet tr {
  break-inside: avoid;
}
.lines {
  width: 100%;
  margin-top: 4mm;
  table-layout: fixed;
}
.lines th,
.lines td {
  padding: 1.3mm 0 1.3mm 3mm;
  border-bottom: 0.5pt solid var(--divider);
  text-align: left;
  vertical-align: baseline;
}
.lines tr > :first-child {
  padding-left: 0;
}
.lines th {
  border-bottom: 0.75pt solid var(--text);
  font-size: 8pt;
  font-weight: 600;
}
.lines small {
  display: block;
  color: var(--text-secondary);
  font-size: 8pt;
}
.lines .special-size {
  color: var(--primary);
  font-weight: 600;
}
.lines .code {
  width: 16%;
}
.lines td.code:not(.order-code) {
  color: var(--text-secondary);
}
.lines .quantity {
  width: 13%;
  text-align: right;
}
.lines .amount {
  width: 14%;
  text-align: right;
}
.line-total,
.order-code {
  font-weight: 500;
}
/* Neither the totals nor the signature stands alone on a page. */
.lines tbody tr:last-child,
.closing,
.acceptance {
  break-before: avoid;
}
.closing {
  display: flex;
  gap: 10mm;
  justify-content: space-between;
  margin-top: 4mm;
  break-inside: avoid;
}
.totals {
  flex: none;
  min-width: 73mm;
  white-space: nowrap;
}
.totals th {
  color: var(--text-secondary);
  font-weight: 400;
  text-align: left;
}
.totals td {
  padding: 0.7mm 0 0.7mm 6mm;
  text-align: right;
}
.totals .grand-total > * {
  padding-top: 1.5mm;
  color: var(--text);
  font-weight: 600;
  vertical-align: middle;
}
.totals tr + .grand-total {
  border-top: 0.75pt solid var(--text);
}
.grand-total td {
  font-size: 16pt;
}
.terms {
  margin-top: 5mm;
}
.terms p {
  color: var(--text-secondary);
  font-size: 8pt;
}
.acceptance {
  margin-top: 6mm;
  padding: 4mm 5mm 3mm;
  border: 0.75pt solid var(--border);
  border-radius: 2.5mm;
  break-inside: avoid;
}
.signature-lines {
  display: grid;
  grid-template-columns: 2fr 2fr 1fr;
  gap: 6mm;
  margin-top: 10mm;
  color: var(--text-secondary);
  font-size: 8pt;
}
.signature-lines span {
  padding-top: 1mm;
  border-top: 0.5pt solid var(--text-secondary);
}
@media screen and (max-width: 900px) {
  .sheet {
    min-height: 0;
    padding: 6mm;
    overflow-x: auto;
  }
  .sheet > * {
    min-width: 160mm;
  }
}
@page {
  size: A4;
  margin: 14mm 16mm 18mm;
  color: #5c6773;
  font:
    8pt Poppins,
    sans-serif;
  /* Replaces the browser's own header. */
  @top-left {
    content: '';
  }
  @bottom-left {
    content: var(--reference, '');
  }
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
  }
}
@media print {
  body {
    background: none;
  }
  .top-bar,
  .panel {
    display: none;
  }
  .workspace {
    display: block;
  }
  .sheet {
    width: auto;
    max-width: none;
    min-height: 0;
    margin: 0;
    padding: 0;
    box-shadow: none;
  }
}
