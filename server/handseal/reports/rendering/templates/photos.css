.zone-header {
  margin-bottom: 4.5mm;
  padding-bottom: 3mm;
  border-bottom: 0.2mm solid var(--separator);
}
.zone-header h1 {
  margin: 0;
}
.zone-header p {
  float: right;
  margin: 2.4mm 0 0 6mm;
  color: var(--text-secondary);
}

.picture {
  display: block;
  border-radius: 2.5mm;
}
.placeholder {
  box-sizing: border-box;
  padding: 4mm;
  background: var(--surface);
  font-size: 8.5pt;
  text-align: center;
  color: var(--text-secondary);
}

.photo {
  display: flow-root;
  margin-bottom: 8mm;
  break-inside: avoid;
}
.long-note {
  margin-bottom: 8mm;
}
.long-note-label {
  margin-top: -4mm;
  break-after: avoid;
}
.photo .badge {
  float: right;
  margin: 3mm 0 0 3mm;
}
.photo .bookmarked {
  bookmark-level: 2;
}
.photo h2 {
  margin: 0.4mm 0 3mm;
  color: var(--text-primary);
}
.value {
  margin-bottom: 3mm;
  font-size: 9.5pt;
  font-weight: 600;
  color: var(--text-primary);
}
.value.note {
  font-weight: 400;
}
.photo-facts {
  padding-top: 3mm;
  border-top: 0.2mm solid var(--separator);
}
.fingerprint {
  margin-top: 4mm;
  padding: 2.6mm 3mm;
  border-radius: 2.5mm;
  background: var(--surface);
  break-inside: avoid;
}
.fingerprint .hash {
  margin: 0.6mm 0;
}

.portrait .picture {
  float: left;
  max-width: 77mm;
  max-height: 102.7mm;
}
.portrait .placeholder {
  width: 77mm;
  height: 102mm;
  padding-top: 42mm;
}
.portrait > div {
  margin-left: 82.5mm;
}

.landscape .picture {
  float: left;
  max-width: 108mm;
  max-height: 81mm;
  margin-bottom: 3mm;
}
.landscape .photo-entries,
.landscape .photo-facts {
  margin-left: 114mm;
}
.landscape .fingerprint {
  clear: left;
}

.large .picture {
  max-width: 180mm;
  max-height: 160mm;
  margin: 0 auto 5mm;
}
.large .photo-facts {
  float: right;
  width: 66mm;
  padding: 0;
  border: 0;
}
.large .photo-entries {
  float: left;
  width: 106mm;
}
.large .fingerprint {
  clear: both;
}
.large .hash,
.landscape .hash {
  font-size: 9pt;
}
