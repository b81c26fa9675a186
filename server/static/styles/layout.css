/* The frame around each page, and the containers inside it. */

.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
}
.skip-link {
  position: fixed;
  z-index: 9;
  top: 8px;
  left: 8px;
}
.skip-link:not(:focus) {
  opacity: 0;
  pointer-events: none;
}

.content {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 1200px;
  margin: 0 auto;
  padding: 28px 32px 40px;
}
.content.narrow {
  max-width: 700px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  align-items: center;
  justify-content: space-between;
}
.page-header > :first-child {
  flex: 1 1 280px;
}
.back-link {
  display: inline-flex;
  gap: 2px;
  align-items: center;
  min-height: var(--control-height);
  margin: -16px 0 -4px -6px;
  font-weight: 600;
  text-decoration: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(220px, 100%), 1fr));
  gap: 20px;
}
.columns-with-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  gap: 20px;
  align-items: start;
}

.card {
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card-background);
  overflow: clip;
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
  justify-content: space-between;
  padding: 16px 20px;
}
.card-body {
  padding: 20px;
}
.card-header + .card-body {
  padding-top: 0;
}
.card-footer {
  padding: 20px;
  border-top: 1px solid var(--border);
}

/* Pages outside the back office's navigation: sign-in, account deletion and errors. */
.public {
  display: grid;
  grid-template-columns: 1fr 1fr;
  min-height: 100vh;
  background: var(--card-background);
}
.public-banner {
  --rings-size: 560px;
  --rings-position: right -160px top -140px;
  display: grid;
  gap: 8px;
  place-content: center;
  justify-items: center;
  padding: 40px 16px;
  font-size: 1rem;
}
.public-banner svg {
  width: 88px;
  height: 88px;
  fill: currentColor;
}
.public-banner strong {
  font-size: 2.5rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
.public main {
  width: 100%;
  max-width: 448px;
  margin: auto;
  padding: 40px 24px;
}

@media (max-width: 1120px) {
  .columns-with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
  .first-when-stacked {
    order: -1;
  }
}

@media (max-width: 900px) {
  .shell,
  .public {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .content {
    padding: 24px 16px;
  }
  .public main {
    margin-top: 0;
  }
}
