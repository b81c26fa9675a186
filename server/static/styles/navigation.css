/* The sidebar. */

.sidebar {
  border-right: 1px solid var(--border);
  background: var(--card-background);
}
.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 12px;
  overflow-y: auto;
}
.brand {
  display: flex;
  flex: none;
  gap: 8px;
  align-items: center;
  min-height: var(--control-height);
  padding: 0 8px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  text-decoration: none;
  white-space: nowrap;
}
.brand svg {
  width: 28px;
  height: 28px;
  fill: var(--primary);
}
.event-switcher {
  --rings-size: 170px;
  --rings-position: right -50px bottom -80px;
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  padding: 12px;
  border-radius: var(--radius);
  text-decoration: none;
}
.event-switcher strong {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.event-switcher small {
  font-size: 0.75rem;
}
.nav-heading {
  padding: 12px 12px 4px;
  color: var(--secondary-text);
  font-size: 0.75rem;
}
.nav-link {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 36px;
  padding: 0 12px;
  border-radius: 10px;
  color: var(--text);
  text-decoration: none;
  white-space: nowrap;
}
.nav-link .icon {
  color: var(--secondary-text);
}
.nav-link:hover {
  background: var(--control-background);
}
.nav-link[aria-current],
.nav-link[aria-current] .icon {
  background: var(--primary-background);
  color: var(--primary);
  font-weight: 600;
}
.account {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-width: 0;
  margin-top: auto;
  padding: 8px 0 0 12px;
  font-size: 0.8125rem;
  border-top: 1px solid var(--border);
}

.button.menu-button {
  display: none;
}

@media (pointer: coarse) {
  .nav-link {
    min-height: var(--control-height);
  }
}

/* On a portrait tablet the sidebar becomes a header with a menu. */
@media (max-width: 900px) {
  .sidebar {
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar-content {
    position: static;
    display: grid;
    grid-template-columns: auto minmax(0, 1fr) auto;
    align-items: center;
    height: auto;
    padding: 8px 16px 8px 8px;
  }
  .event-switcher {
    grid-area: 1 / 2;
    max-width: 280px;
    padding: 4px 12px;
    overflow: hidden;
    white-space: nowrap;
  }
  .button.menu-button {
    display: inline-flex;
    grid-area: 1 / 3;
  }
  .sidebar nav {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(160px, 1fr));
  }
  .sidebar nav,
  .nav-heading,
  .account {
    grid-column: 1 / -1;
  }
  .menu-button[aria-expanded='false'] ~ :is(nav, .account) {
    display: none;
  }
}
