/* Lists: toolbar, table and pagination. */

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 16px 20px;
}
.toolbar form {
  flex: 1 1 260px;
  max-width: 440px;
}

.table-container {
  position: relative;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 12px;
  text-align: left;
}
tr {
  border-top: 1px solid var(--border);
}
.card > .table-container:first-child thead tr {
  border-top: 0;
}
tr > :first-child {
  padding-left: 20px;
}
tr > :last-child {
  padding-right: 20px;
}
thead th {
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
td {
  min-width: 96px;
}
.group-row th {
  padding-block: 8px;
  background: var(--background);
  font-weight: 600;
}
.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.numeric p {
  font-variant-numeric: normal;
}
.fit-content {
  width: 1%;
  white-space: nowrap;
}
.main-column {
  width: 40%;
  min-width: 220px;
}
.align-top td {
  vertical-align: top;
}

/* The link's pseudo-element makes the whole row clickable. */
tr:has(.row-link) {
  position: relative;
}
tr:has(.row-link):hover {
  background: var(--background);
}
tr:has(.row-link) .button {
  position: relative;
}
.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

del {
  color: var(--secondary-text);
}
ins {
  font-weight: 600;
  text-decoration: none;
}
code {
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--control-background);
  font:
    0.8125rem ui-monospace,
    monospace;
}

.pagination {
  display: flex;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
}
