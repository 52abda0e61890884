:root {
  --text-primary: #111113;
  --text-secondary: #5f6068;
  --separator: #dcdce1;
  --surface: #f3f3f5;
  --success: #08754e;
  --success-surface: #e1f3ea;
  --warning: #965700;
  --warning-surface: #fff0d1;
  --error: #be241a;
  --error-surface: #fdeae8;
}

@page {
  size: A4;
  margin: 25mm 15mm 21mm;
  font-family: Inter, 'Noto Sans', sans-serif;
  font-variant-ligatures: no-contextual;
  color: var(--text-secondary);

  @top-left {
    content: 'Handseal';
    width: 30mm;
    margin: 12.5mm 0 5.5mm;
    padding-left: 9mm;
    background: url(asset:mark-small.svg) no-repeat 0 0 / 7mm 7mm;
    font-size: 12pt;
    font-weight: 700;
    color: var(--text-primary);
  }
  @top-right {
    content: string(title);
    width: 141mm;
    margin: 12.5mm 0 5.5mm;
    font-size: 9pt;
    white-space: nowrap;
    overflow: hidden;
    text-overflow: ellipsis;
  }
  @bottom-left {
    width: 145mm;
    margin: 4mm 0 9mm;
    border-top: 0.2mm solid var(--separator);
    font-size: 7.5pt;
  }
  @bottom-right {
    width: 35mm;
    margin: 4mm 0 9mm;
    border-top: 0.2mm solid var(--separator);
    font-size: 7.5pt;
  }
}

html {
  font:
    9.5pt/1.35 Inter,
    'Noto Sans',
    sans-serif;
  /* Inter's contextual alternates would print "->" as an arrow and "2x3" with a multiplication sign. */
  font-variant-ligatures: no-contextual;
  color: var(--text-primary);
  overflow-wrap: break-word;
}

body,
h1,
h2,
h3,
p {
  margin: 0;
}
section {
  break-before: page;
}
a {
  color: inherit;
  text-decoration: none;
}
table {
  width: 100%;
  table-layout: fixed;
  border-spacing: 0;
}
th,
td {
  padding: 0;
  text-align: left;
  vertical-align: top;
  font-weight: 400;
}

h1 {
  margin-bottom: 4mm;
  font-size: 19pt;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h1[data-bookmark] {
  bookmark-label: attr(data-bookmark);
}
h2 {
  font-size: 13pt;
  line-height: 1.25;
  bookmark-level: none;
}
h3 {
  font-size: 10.5pt;
  font-weight: 600;
  bookmark-level: none;
}

.gutter {
  width: 6mm;
}
.strong {
  font-weight: 600;
}
.secondary {
  color: var(--text-secondary);
}
.label {
  font-size: 7.5pt;
  color: var(--text-secondary);
}
.spaced {
  margin-top: 3mm;
}
.note {
  white-space: pre-line;
}
.footnote {
  margin-top: 3mm;
  font-size: 7.5pt;
  color: var(--text-secondary);
}

/* A hash stays on one line, so that a reader can search for it and copy it. */
.hash {
  font-family: 'Noto Sans Mono', monospace;
  font-size: 6.7pt;
  color: var(--text-primary);
  white-space: nowrap;
}

.badge {
  display: inline-block;
  padding: 0.9mm 2.6mm 0.9mm 6.4mm;
  border-radius: 3mm;
  background: no-repeat 2mm 50% / 3.2mm 3.2mm;
  font-size: 8.5pt;
  font-weight: 600;
  white-space: nowrap;
}
.badge.good {
  color: var(--success);
  background-color: var(--success-surface);
  background-image: url(asset:good.svg);
}
.badge.worn {
  color: var(--warning);
  background-color: var(--warning-surface);
  background-image: url(asset:worn.svg);
}
.badge.damaged {
  color: var(--error);
  background-color: var(--error-surface);
  background-image: url(asset:damaged.svg);
}
.text-good,
.outcome-agrees {
  color: var(--success);
}
.text-worn,
.outcome-agrees_with_remarks {
  color: var(--warning);
}
.text-damaged,
.outcome-declines_to_sign {
  color: var(--error);
}

.emblem {
  position: absolute;
}
.emblem svg {
  position: absolute;
  width: 100%;
  height: 100%;
}
.emblem img {
  position: absolute;
  top: 14%;
  left: 14%;
  width: 72%;
  height: 72%;
}
