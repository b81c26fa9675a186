/* The badge (A6) and the venue poster (A4). Container units keep the preview and the print identical. */

@page badge {
  size: 105mm 148mm;
  margin: 0;
}
@page poster {
  size: A4;
  margin: 0;
}

.sheet {
  container-type: inline-size;
  display: flex;
  flex-direction: column;
  width: 100%;
  aspect-ratio: 210 / 296;
  margin: 0 auto;
  overflow: hidden;
  border-radius: var(--radius);
  background: #ffffff;
  box-shadow:
    0 0 0 1px var(--border),
    0 8px 24px rgb(0 0 0 / 8%);
  color: #111b20;
  text-align: center;
  print-color-adjust: exact;
}
.sheet-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 0;
  padding: 4cqw 6cqw;
}
.sheet .city-gradient {
  --rings-size: 70cqw;
  --rings-position: right -18cqw top -26cqw;
}
.sheet .city-gradient strong {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.qr-code {
  flex: 0 1 58cqw;
  min-height: 0;
}
.qr-code svg {
  display: block;
  width: auto;
  height: 100%;
}
.short-code {
  font-size: 5.5cqw;
  font-weight: 700;
  letter-spacing: 0.2em;
}

.badge,
.badge + .button {
  align-self: center;
  width: 100%;
  max-width: 400px;
}
.badge .city-gradient {
  padding: 5cqw 6cqw;
  font-size: 3.6cqw;
}
.badge .city-gradient strong {
  font-size: 5cqw;
  line-height: 1.3;
}
.badge-name {
  font-size: 9cqw;
  font-weight: 700;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
.badge-name.long {
  font-size: 5.5cqw;
}
.badge-company {
  margin-top: 1cqw;
  color: #5b6570;
  font-size: 4.5cqw;
  line-height: 1.25;
}
.badge-role {
  padding: 4cqw;
  background: var(--city-start);
  color: #ffffff;
  font-size: 5cqw;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.poster {
  max-width: 500px;
}
.poster .qr-code {
  flex-basis: 72cqw;
}
.poster .city-gradient {
  padding: 7cqw 6cqw;
  font-size: 3cqw;
}
.poster .city-gradient strong {
  font-size: 4cqw;
}
.poster h2 {
  font-size: 11cqw;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.03em;
}
.poster ol {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4cqw;
  margin: 0 6cqw;
  padding: 5cqw 0 7cqw;
  border-top: 1px solid #e0e7ea;
  font-size: 2.8cqw;
  font-weight: 600;
}
.poster li::before {
  display: grid;
  place-items: center;
  width: 7cqw;
  height: 7cqw;
  margin: 0 auto 1.5cqw;
  border-radius: 50%;
  background: var(--city-start);
  color: #ffffff;
  font-size: 3.4cqw;
  content: counter(list-item);
}

@media print {
  body {
    background: none;
  }
  .sidebar,
  .button {
    display: none;
  }
  .shell {
    display: block;
  }

  /* A page with a sheet prints nothing else. */
  body:has(.sheet) :not(:has(.sheet), .sheet, .sheet *) {
    display: none;
  }
  body :has(.sheet) {
    display: contents;
  }
  body:has(.badge) {
    page: badge;
  }
  body:has(.poster) {
    page: poster;
  }
  .sheet {
    max-width: none;
    aspect-ratio: 210 / 295;
    border-radius: 0;
    box-shadow: none;
  }
}
