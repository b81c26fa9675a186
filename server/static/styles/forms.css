/* Form sections, fields and their errors. */

.form-section {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  gap: 16px 40px;
  padding: 24px;
}
.form-section + .form-section {
  border-top: 1px solid var(--border);
}
.form-actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 24px;
  border-top: 1px solid var(--border);
  background: var(--card-background);
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field-label {
  padding: 0;
  font-weight: 600;
}
legend.field-label {
  margin-bottom: 6px;
}
.field-hint {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.field-hint:empty {
  display: none;
}
.field-error {
  display: flex;
  gap: 4px;
  color: var(--danger);
}

.input {
  width: 100%;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius);
  background: var(--card-background);
}
.input::placeholder {
  color: var(--secondary-text);
}
.input:focus-visible,
.input:focus-within {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}
.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
  box-shadow: inset 0 0 0 1px var(--danger);
}
textarea.input {
  padding: 10px 12px;
  resize: vertical;
}
select.input {
  padding-right: 36px;
  appearance: none;
  text-overflow: ellipsis;
}
.input.code {
  min-height: 60px;
  font-size: 1.75rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}

.select,
.search {
  position: relative;
}
.select .icon,
.search .icon {
  position: absolute;
  top: 12px;
  color: var(--secondary-text);
  pointer-events: none;
}
.select .icon {
  right: 10px;
}
.search .icon {
  left: 12px;
}
.search .input {
  padding-left: 40px;
  border-color: transparent;
  background: var(--control-background);
}

.checkbox {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: var(--control-height);
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
.checkbox-list {
  position: relative;
  max-height: 244px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius);
}
.checkbox-list .checkbox {
  padding: 4px 12px;
}
.checkbox-list .checkbox:hover {
  background: var(--background);
}
.checkbox-list .checkbox:has(:checked) {
  background: var(--primary-background);
}
.checkbox-list > p {
  padding: 12px;
}
.checkbox-list:has(.checkbox:not([hidden])) > p {
  display: none;
}

.file-input {
  width: 100%;
  min-width: 0;
  padding: 12px;
  border: 1px dashed var(--input-border);
  border-radius: var(--radius);
  color: var(--secondary-text);
  cursor: pointer;
}
.file-input[aria-invalid='true'] {
  border-color: var(--danger);
}
.file-input::file-selector-button {
  height: var(--control-height);
  margin-right: 12px;
  padding: 0 16px;
  border: 0;
  border-radius: var(--radius);
  background: var(--primary-background);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.image-field .avatar {
  width: 70px;
  height: 70px;
}

/* Safari on iPadOS zooms into a focused field whose text is under 16px. */
@media (pointer: coarse) {
  .input {
    font-size: 1rem;
  }
}
@media (max-width: 1120px) {
  .form-section {
    grid-template-columns: minmax(0, 1fr);
  }
}
