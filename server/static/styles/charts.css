/* Dashboard figures. Sizes are SVG attributes, because the Content-Security-Policy forbids inline styles. */

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 20px;
}
.statistic {
  padding: 16px 20px;
}
.statistic dt {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  font-weight: 600;
}
.statistic-value {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.29;
  letter-spacing: -0.02em;
}

.bar {
  display: block;
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: var(--control-background);
  fill: var(--tone);
}
.bar-chart {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr) max-content max-content;
  gap: 12px;
}
.bar-chart li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
}
.bar-column {
  width: 22%;
  min-width: 140px;
}
.bar-column .row {
  flex-wrap: nowrap;
  white-space: nowrap;
  justify-content: space-between;
  min-height: 24px;
}
.bar-column .bar,
.tally .bar {
  margin-top: 6px;
}
.tally .rank {
  width: 24px;
  color: var(--secondary-text);
  text-align: center;
  white-space: nowrap;
}
.winner {
  --rings-size: 200px;
  --rings-position: right -50px bottom -100px;
  padding: 16px 20px;
}
.winner .icon {
  width: 24px;
  height: 24px;
}
.winner h3 {
  font-size: 1rem;
}

.column-chart {
  display: block;
  width: 100%;
  height: 200px;
  overflow: visible;
}
.column-chart-frame {
  padding: 12px 40px 44px 64px;
}
.column-chart line {
  stroke: var(--border);
}
.column-chart rect {
  fill: var(--primary);
}
.column-chart rect:hover {
  fill: var(--text);
}
.column-chart text {
  fill: var(--secondary-text);
  font-size: 0.75rem;
}
.disclosure summary {
  padding: 12px 20px;
  border-top: 1px solid var(--border);
  color: var(--secondary-text);
  cursor: pointer;
}
