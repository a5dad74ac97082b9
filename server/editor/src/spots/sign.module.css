/* Sizes are relative to the sheet, so that it looks the same on screen and on A4 paper. */
.sheet {
  container-type: inline-size;
  width: min(100%, 540px);
  margin: 0 auto;
  overflow: hidden;
  background: #ffffff;
  box-shadow: var(--mantine-shadow-md);
  color: #111111;
  print-color-adjust: exact;
}

.content {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  height: 141cqw;
  padding: 8cqw 7cqw 5cqw;
  border-top: 3cqw solid #c2255c;
  font-size: 3cqw;
  text-align: center;
}

.name {
  font-size: clamp(4.5cqw, 84cqw / var(--character-count), 9cqw);
  font-weight: 700;
  line-height: 1.25;
  text-wrap: balance;
}

.translations {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 4cqw;
  margin-top: 2cqw;
  color: #c2255c;
  font-size: 3.8cqw;
  font-weight: 600;
}

.brand {
  display: flex;
  align-items: center;
  gap: 2cqw;
  font-size: 3.6cqw;
  font-weight: 700;

  & > img {
    width: 8cqw;
    border-radius: 22%;
  }
}

@page sign {
  size: A4 portrait;
  margin: 0;
}

@media print {
  body:has(.sheet) {
    page: sign;
  }

  .sheet {
    width: 210mm;
    box-shadow: none;
  }

  .notice {
    display: none;
  }
}
