@import './base.css';

body {
  --inset-top: 0px;
  --inset-bottom: 0px;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither scrollbars that take space nor a focus ring on text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

body:has(.status-bar) {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A small phone has a short status bar and no home indicator. */
@media (max-height: 700px) {
  body:has(.status-bar) {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A page cannot set env(safe-area-inset-*), so override the padding that uses it. */
body:has(.status-bar) > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6);
  color: white;
  font: clamp(12px, var(--inset-top) / 3, 15px) Inter-SemiBold;
}

.status-bar-icons {
  display: flex;
  gap: 4px;
}

.home-indicator {
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #8a94a3;
}

/* A covered screen keeps its layout on a phone. Without one, a list measures empty rows and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An entering animation leaves an inline visibility, which would show through. */
[aria-hidden='true'][style*='display: none'] [style*='visibility'] {
  visibility: hidden !important;
}
