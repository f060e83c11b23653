/** Letters and border styles carry the meaning, because printers and older iOS versions drop backgrounds. */
export const CHART_STYLES = `
@page { size: A4 landscape; margin: 0; }
body { margin: 0; color: #000; font: 9pt sans-serif; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
section { padding: 9mm 10mm 0; }
section + section { page-break-before: always; }
h1 { margin: 0; font-size: 13pt; }
h2 { margin: 3mm 0 0; font-size: 10pt; page-break-after: avoid; }
p { margin: 1.5mm 0; }
table { width: 100%; table-layout: fixed; border-spacing: 1mm; }
tr { page-break-inside: avoid; }
td { box-sizing: border-box; height: 13mm; padding: 1mm; vertical-align: top; font-size: 8.5pt; overflow-wrap: break-word; }
td b { float: right; font-size: 12pt; line-height: 1; }
td small { display: block; }
.legend b { display: inline-block; width: 5mm; margin-right: 1mm; text-align: center; }
.legend span { margin-right: 5mm; }
.P, .Unmarked { border: 0.5pt solid #000; }
.A { border: 2.25pt solid #000; background: #fbd5da; }
.L { border: 1.5pt dashed #000; background: #ffefc2; }
.E { border: 2.25pt double #000; background: #dbe6ff; }
.vacant { border: 0.5pt dotted #777; color: #555; }
.fixture { background: #eee; text-align: center; vertical-align: middle; font-style: italic; }
`;
