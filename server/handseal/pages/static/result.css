.verdict {
  text-align: center;
}
.verdict:not(:empty) {
  padding-top: clamp(12px, 4vw, 48px);
}
.verdict h1 {
  margin: 12px 0 8px;
  color: var(--tone, var(--text-primary));
}
.verdict p {
  color: var(--text-secondary);
  text-wrap: pretty;
}
.success {
  --tone: var(--success);
}
.warning {
  --tone: var(--warning);
}
.error {
  --tone: var(--error);
}

.verdict-icon {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin: auto;
  border-radius: 50%;
  background: var(--tone);
  color: var(--background);
}
.verdict-icon .icon {
  width: 48px;
  height: 48px;
  stroke-width: 2.4;
}
.neutral .verdict-icon {
  background: var(--surface-strong);
  color: var(--text-primary);
}
.neutral .verdict-icon .icon {
  width: 42px;
  height: 42px;
  stroke-width: 1.7;
}
.file-name {
  display: inline-block;
  margin-top: 12px;
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--surface);
  font-size: 0.8125rem;
  font-weight: 600;
}

.problems {
  max-height: 320px;
  margin-top: 16px;
  padding: 4px 16px;
  overflow-y: auto;
  border-radius: 20px;
  background: var(--error-surface);
  color: var(--error);
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: start;
}
.problems li {
  margin: 12px 0;
}

.checking {
  min-height: 200px;
  padding-top: 40px;
}
progress {
  width: 100%;
  margin: 12px 0;
  accent-color: var(--text-primary);
}

.check {
  display: flex;
  align-items: center;
  gap: 12px;
  --state: var(--text-secondary);
}
.check.failed {
  --state: var(--error);
}
/* Green appears only when the whole result is valid. */
.column:has(.success) .check.passed {
  --state: var(--success);
}
.check .icon {
  color: var(--state);
  stroke-width: 2.2;
}
.check-subject {
  overflow-wrap: normal;
  flex: 1;
}
.check-state {
  overflow-wrap: normal;
  text-align: end;
  color: var(--state);
  font-size: 0.9375rem;
  font-weight: 600;
}

.note {
  margin-top: 4px;
  font-size: 0.9375rem;
  white-space: pre-line;
}
.signature {
  display: block;
  width: 200px;
  margin-top: 8px;
  fill: none;
  stroke: currentColor;
  stroke-width: 5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.originals {
  max-width: 520px;
  margin: auto;
}
.items {
  display: grid;
  gap: 12px;
  align-items: start;
}
.item {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}
.item-title {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.item h3 {
  font-size: 1.25rem;
}
.badge {
  flex: none;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.badge.good {
  background: var(--success-surface);
  color: var(--success);
}
.badge.worn {
  background: var(--warning-surface);
  color: var(--warning);
}
.badge.damaged {
  background: var(--error-surface);
  color: var(--error);
}

.photo {
  display: grid;
  gap: 8px 16px;
  margin-top: 12px;
}
.photo-frame {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 3 / 4;
  overflow: hidden;
  border-radius: 14px;
  background: var(--surface-strong);
}
.photo-frame img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.photo-frame.mismatch {
  padding: 16px;
  background: var(--error-surface);
  color: var(--error);
  font-weight: 600;
  text-align: center;
}
.photo-facts .row {
  padding: 4px 0;
}
.photo-facts .value {
  font-size: 0.9375rem;
}

@media (min-width: 560px) {
  .photo {
    grid-template-columns: 210px 1fr;
    align-items: start;
  }
}
