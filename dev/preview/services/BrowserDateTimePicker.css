.picker-backdrop {
  position: fixed;
  inset: 0;
  background: rgb(0 0 0 / 45%);
}

.picker {
  position: fixed;
  inset: auto 0 0;
  padding: 4px 12px calc(12px + var(--inset-bottom));
  border-radius: 20px 20px 0 0;
  background: var(--card);
  color: var(--text);
  font: 16px Inter-Regular;
}

.picker-toolbar {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.picker-toolbar h2 {
  margin: 0;
  font: 16px Inter-SemiBold;
}

.picker-toolbar button {
  width: 72px;
  height: 52px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  cursor: pointer;
}

.picker-toolbar button:last-child {
  font-family: Inter-SemiBold;
}

.picker-wheels {
  position: relative;
  display: grid;
  grid-template-columns: 2fr 4fr 3fr;
}

.picker-wheels-time {
  grid-template-columns: 80px 80px;
  justify-content: center;
}

.picker-wheels::before {
  content: '';
  position: absolute;
  inset: 88px 0;
  border-radius: 12px;
  background: var(--primary-container);
}

.wheel {
  position: relative;
  height: 220px;
  overflow-y: scroll;
  outline: 0;
  scroll-snap-type: y mandatory;
  scrollbar-width: none;
  mask-image: linear-gradient(transparent, black 35% 65%, transparent);
}

.wheel::before,
.wheel::after {
  content: '';
  display: block;
  height: 88px;
}

.wheel [role='option'] {
  color: var(--text-secondary);
  font-size: 19px;
  line-height: 44px;
  text-align: center;
  scroll-snap-align: center;
  cursor: pointer;
}

.wheel [aria-selected='true'] {
  color: var(--text);
  font-family: Inter-SemiBold;
}

.wheel:focus-visible [aria-selected='true'] {
  color: var(--primary);
}
