/* The first page reserves its bottom margin for the seal block, which overflowing text can then never displace. */
@page :first {
  margin-bottom: 95mm;

  @bottom-left {
    margin-top: 78mm;
  }
  @bottom-right {
    margin-top: 78mm;
  }
}

.cover {
  display: flex;
  flex-direction: column;
  min-height: 176mm;
}
.cover > * {
  flex: none;
  width: 180mm;
  min-width: 0;
  min-height: 0;
}
.cover h1 {
  margin-bottom: 1.5mm;
  font-size: 30pt;
  string-set: title content();
}
.cover h1.long {
  font-size: 19pt;
}
.asset {
  margin-bottom: 0.5mm;
  font-size: 11.5pt;
  font-weight: 600;
}
.subtitle {
  font-size: 10pt;
  color: var(--text-secondary);
}

.cover-photos {
  display: flex;
  flex: 1 0 20mm;
  gap: 1mm;
  margin-top: 4.5mm;
  border-radius: 4mm;
  overflow: hidden;
}
.cover-photos div {
  flex: 1;
  background: no-repeat center / cover;
}

.cover .gutter {
  width: 9mm;
}
.cover h3 {
  margin: 4mm 0 1.6mm;
  break-after: avoid;
}
.facts {
  font-size: 8.5pt;
}
.facts tr {
  break-inside: avoid;
}
.facts th,
.facts td {
  padding: 1.4mm 0;
  border-top: 0.2mm solid var(--separator);
}
.facts th {
  width: 37mm;
  color: var(--text-secondary);
}
.facts td {
  font-weight: 600;
  text-align: right;
}
.facts.short-values th {
  width: 57mm;
}

.seal-block {
  position: absolute;
  top: 0;
  left: 0;
  /* An offset past the page area would break the block across pages; a transform does not. */
  transform: translateY(181mm);
  box-sizing: border-box;
  width: 180mm;
  height: 70mm;
  border: 0.3mm solid var(--success);
  border-radius: 5mm;
}
.seal-block .emblem {
  top: 14mm;
  left: 4mm;
  width: 27mm;
  height: 27mm;
}
.seal-facts {
  position: absolute;
  top: 7mm;
  left: 35mm;
  width: 91mm;
}
.seal-facts .hash {
  font-size: 6.5pt;
}
.seal-date {
  font-size: 14pt;
  font-weight: 700;
  color: var(--success);
}
.qr-code {
  position: absolute;
  top: 4mm;
  right: 4.5mm;
  width: 44mm;
  font-size: 7.5pt;
  text-align: center;
  color: var(--text-secondary);
}
.qr-code img {
  image-rendering: pixelated;
  display: block;
  width: 44mm;
  height: 44mm;
  margin-bottom: 2mm;
}
.seal-claim {
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  padding: 2.6mm 6mm;
  border-radius: 0 0 4.7mm 4.7mm;
  background: var(--success-surface);
  font-size: 8.5pt;
}
