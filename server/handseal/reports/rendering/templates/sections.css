/* Checklist */

.checklist {
  font-size: 9pt;
}
.checklist tr {
  break-inside: avoid;
}
.checklist thead th {
  padding-bottom: 1.5mm;
  border-bottom: 0.3mm solid var(--text-primary);
  font-size: 7.5pt;
  color: var(--text-secondary);
}
.checklist td {
  padding: 1.6mm 3mm 1.6mm 0;
  border-top: 0.2mm solid var(--separator);
}
.checklist .zone {
  break-after: avoid;
}
.checklist .zone th {
  padding: 3.6mm 0 1.4mm;
  font-size: 10.5pt;
  font-weight: 700;
}
.checklist .item-column {
  width: 46mm;
}
.checklist .condition-column {
  width: 32mm;
}
.checklist .photos-column {
  width: 20mm;
  padding-right: 0;
  text-align: right;
}
.checklist .badge {
  margin: -0.7mm 0;
  padding-top: 0.5mm;
  padding-bottom: 0.5mm;
  font-size: 8pt;
}

/* Before and after */

.seal-card {
  padding: 2.2mm 3mm 2.2mm 14mm;
  border-radius: 2.5mm;
  background: var(--surface) url(asset:mark-small.svg) no-repeat 3mm 50% / 8mm 8mm;
}
.comparison .group-title {
  margin: 4mm 0 2mm;
  bookmark-level: 2;
  break-after: avoid;
}
.pair {
  padding: 2.6mm 0;
  border-top: 0.2mm solid var(--separator);
  break-inside: avoid;
}
.pair h3 {
  margin-bottom: 1.8mm;
}
.pair .picture {
  float: left;
  margin: 0 3mm 1.5mm 0;
}
.pair .hash-label {
  clear: left;
}
.pair .hash {
  font-size: 6.4pt;
}
.regular .picture {
  max-width: 57mm;
  max-height: 76mm;
}
.regular .placeholder {
  width: 57mm;
  height: 76mm;
  padding-top: 32mm;
}
.compact .picture {
  max-width: 36mm;
  max-height: 32mm;
}
.compact .placeholder {
  width: 24mm;
  height: 32mm;
  padding: 9mm 1mm 0;
  font-size: 7pt;
}
.remark {
  margin-top: 2mm;
  font-size: 8pt;
  color: var(--text-secondary);
}
.difference {
  font-weight: 600;
  color: var(--text-primary);
}

/* Acknowledgements */

.introduction {
  margin-bottom: 5mm;
  color: var(--text-secondary);
}
.acknowledgement {
  display: flow-root;
  padding: 5mm 0;
  border-top: 0.2mm solid var(--separator);
  break-inside: avoid;
}
.signature {
  float: right;
  width: 75mm;
  margin: 0 0 3mm 6mm;
  padding: 2mm;
  border-radius: 2.5mm;
  background: var(--surface);
  line-height: 30mm;
  text-align: center;
  color: var(--text-secondary);
}
.signature svg {
  display: block;
  width: 75mm;
  height: 30mm;
}
.remarks-label {
  clear: right;
}

/* Disclosure */

#disclosure h1 {
  margin-bottom: 6mm;
  font-size: 22pt;
  white-space: pre-line;
}
.claims {
  margin-bottom: 4mm;
  padding: 5mm 6mm;
  border-radius: 5mm;
  background: var(--surface);
}
.claims.proven {
  background: var(--success-surface);
}
.claims.proven h2 {
  color: var(--success);
}
.claim {
  margin-top: 3mm;
  padding-left: 8mm;
  background: url(asset:cross.svg) no-repeat 0 0.2mm / 4.4mm 4.4mm;
}
.proven .claim {
  background-image: url(asset:good.svg);
}
.steps-title {
  margin: 6mm 0 3mm;
}
.steps .secondary,
.steps a {
  font-size: 8.5pt;
}
.steps a {
  font-weight: 600;
  color: var(--success);
}
.step-number {
  width: 7mm;
  margin-bottom: 2mm;
  border-radius: 3.5mm;
  background: var(--text-primary);
  font-weight: 600;
  line-height: 7mm;
  text-align: center;
  color: #fff;
}
.legal-notice {
  margin: 5mm 0;
  padding-top: 4mm;
  border-top: 0.2mm solid var(--separator);
  color: var(--text-secondary);
}
.legal-notice b {
  font-weight: 600;
  color: var(--text-primary);
}
.signature-block {
  position: relative;
  padding: 5mm 4mm 5mm 33mm;
  border: 0.2mm solid var(--separator);
  border-radius: 5mm;
}
.signature-block .emblem {
  top: 3mm;
  left: 5mm;
  width: 22mm;
  height: 22mm;
}
