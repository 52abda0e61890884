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
.photo-entries {
  position: relative;
}
.photo .badge {
  display: block;
  position: absolute;
  right: 0;
  margin-top: 0.3mm;
}
.badge + h2 {
  padding-right: 32mm;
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

/* A caption moves up beside its frame with a negative margin. Beside a float, each line would be measured twice. */
.portrait .frame {
  height: 102.7mm;
}
.portrait .picture {
  max-width: 77mm;
  max-height: 102.7mm;
}
.portrait .placeholder {
  width: 77mm;
  height: 102.7mm;
  padding-top: 42mm;
}
.portrait .caption {
  min-height: 102.7mm;
  margin: -102.7mm 0 0 82.5mm;
}

.landscape .frame {
  height: 81mm;
}
.landscape .picture {
  max-width: 108mm;
  max-height: 81mm;
}
.landscape .caption {
  min-height: 81mm;
  margin: -81mm 0 0 114mm;
}

.large .picture {
  max-width: 180mm;
  max-height: 160mm;
  margin: 0 auto 5mm;
}
.large .photo-entries {
  float: left;
  width: 106mm;
}
.large .photo-facts {
  margin-left: 114mm;
  padding: 0;
  border: 0;
}
.large .fingerprint {
  clear: left;
}
.large .hash,
.landscape .hash {
  font-size: 9pt;
}
