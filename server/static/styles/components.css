/* Buttons, status displays and other small shared parts. */

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-width: var(--control-height);
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card-background);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}
.button.tinted {
  border-color: transparent;
  background: var(--primary-background);
  color: var(--primary);
}
.button.plain {
  padding: 0 11px;
  border-color: transparent;
  background: none;
}
.button.link {
  margin: -10px -12px;
  padding: 0 12px;
  border-color: transparent;
  background: none;
  color: var(--primary);
}
.button.danger {
  color: var(--danger);
}
.button.primary.danger {
  background: var(--danger);
  color: var(--card-background);
}
.button:hover {
  box-shadow: inset 0 0 0 100px rgb(128 128 128 / 10%);
}
.button:active {
  box-shadow: inset 0 0 0 100px rgb(128 128 128 / 24%);
}
.button:disabled,
[aria-busy='true'] .button {
  opacity: 0.5;
  pointer-events: none;
}

.pill {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--tone-background);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.67;
  white-space: nowrap;
}

.alert {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--tone-background);
  color: var(--tone);
}
.alert a {
  color: inherit;
  font-weight: 600;
}

.avatar,
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: var(--tone-background);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}
.avatar.photo {
  border-radius: 50%;
  object-fit: cover;
}
img.avatar.logo {
  border: 1px solid var(--border);
  background: #ffffff;
  object-fit: contain;
}
.media {
  display: flex;
  gap: 12px;
  align-items: center;
}
.media > div {
  flex: 1;
  min-width: 0;
}

.empty-state {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 48px 24px;
  text-align: center;
}
.empty-state .icon-tile {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 50%;
}
.empty-state .icon-tile .icon {
  width: 28px;
  height: 28px;
}
.empty-state p {
  max-width: 46ch;
  text-wrap: balance;
}
.empty-state .button {
  margin-top: 8px;
}

.segments {
  display: inline-flex;
  flex-wrap: wrap;
  padding: 2px;
  border-radius: var(--radius);
  background: var(--control-background);
}
.segments a {
  display: flex;
  align-items: center;
  min-height: 40px;
  padding: 0 16px;
  border-radius: 10px;
  color: var(--secondary-text);
  text-decoration: none;
  white-space: nowrap;
}
.segments a:hover {
  color: var(--text);
}
.segments a[aria-current] {
  background: var(--card-background);
  box-shadow: 0 1px 2px rgb(0 0 0 / 14%);
  color: var(--text);
  font-weight: 600;
}

.divided-list > li {
  padding: 12px 20px;
  border-top: 1px solid var(--border);
}
.bulleted-list {
  display: grid;
  gap: 8px;
  padding-left: 20px;
  list-style: disc;
}
.details {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}
.details dt {
  color: var(--secondary-text);
}

.comparison {
  padding: 16px;
  border-radius: var(--radius);
  background: var(--tone-background);
}
.comparison dt {
  color: var(--tone);
  font-weight: 600;
}
.comparison dd {
  font-size: 1rem;
}

.event-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 20px;
}
.event-card {
  display: grid;
  grid-template-rows: 1fr auto;
  height: 100%;
  color: inherit;
  text-decoration: none;
}
.event-card:hover {
  box-shadow: 0 6px 20px rgb(0 0 0 / 12%);
}
.event-card .city-gradient {
  display: grid;
  align-content: end;
  min-height: 136px;
  padding: 16px 20px;
}
.event-card h3 {
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}
.event-card .row {
  justify-content: space-between;
}

dialog {
  width: min(460px, 100vw - 32px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card-background);
  color: var(--text);
  font-variant-numeric: normal;
  text-align: left;
  white-space: normal;
}
dialog::backdrop {
  background: rgb(10 16 19 / 60%);
}
dialog h2 {
  font-size: 1.25rem;
  line-height: 1.4;
}
dialog .row {
  justify-content: end;
  margin-top: 8px;
}
