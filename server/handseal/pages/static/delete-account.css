.introduction {
  padding-top: clamp(12px, 4vw, 48px);
}
.introduction p {
  margin-top: 8px;
  color: var(--text-secondary);
}
.losses .row {
  align-items: center;
  font-size: 0.9375rem;
}
.losses .icon {
  color: var(--error);
}
.export-notice {
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--warning-surface);
}
.export-notice .icon,
.export-notice .value {
  color: var(--warning);
}

form {
  margin-top: 24px;
}
form h3 {
  font-size: 1.25rem;
}
form .button {
  margin-top: 12px;
}
.field {
  display: grid;
  margin-top: 12px;
  padding: 8px 14px;
  border: 2px solid transparent;
  border-radius: 20px;
  background: var(--surface);
  cursor: text;
}
.field:focus-within {
  border-color: var(--text-primary);
}
.field:has([aria-invalid='true']) {
  border-color: var(--error);
}
.field input {
  width: 100%;
  min-height: 24px;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
}
.field input::placeholder {
  color: var(--text-secondary);
}
#code {
  font-size: 1.5rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.25em;
}
.field-error:not(:empty) {
  margin: 8px 16px 0;
  color: var(--error);
  font-size: 0.9375rem;
}

.destructive-button {
  background: var(--error);
}
[aria-busy='true'] .button {
  background: var(--surface-strong);
  color: var(--text-secondary);
  cursor: progress;
}
.text-buttons {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  margin-top: 4px;
}
.text-buttons button {
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  cursor: pointer;
}
.text-buttons button:active {
  opacity: 0.6;
}

#result {
  padding: 64px 0 40px;
}
#result-title {
  outline: 0;
}
