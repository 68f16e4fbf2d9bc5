@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 200 800;
  src: url('@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF;
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 200 800;
  src: url('@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F;
}

* {
  box-sizing: border-box;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

html {
  font:
    500 calc(13px * var(--fontScale, 1)) / 1.3 'Plus Jakarta Sans',
    sans-serif;
  color: var(--text);
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

body {
  margin: 0;
}

body:not(.has-scene) {
  visibility: hidden;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

#map {
  position: fixed;
  inset: 0;
  z-index: 0;
  background-color: var(--water);
  font: inherit;
  outline: none;
}

#map.campus {
  background-color: var(--land);
  background-image:
    linear-gradient(var(--line) 1px, transparent 1px),
    linear-gradient(90deg, var(--line) 1px, transparent 1px);
}

.caption {
  position: fixed;
  color: var(--mutedText);
  font-size: 0.85rem;
  font-weight: 600;
  pointer-events: none;
}

#legend {
  top: 10px;
  right: 10px;
  padding: 3px 8px;
  border-radius: 10px;
  background: var(--land);
}

#scale {
  bottom: 16px;
  left: 16px;
  padding: 0 5px 1px;
  border: 1.5px solid;
  border-top: 0;
  white-space: nowrap;
}

#controls {
  position: fixed;
  right: 10px;
  bottom: 10px;
  display: flex;
  border-radius: 22px;
}

#controls button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
}

#controls,
.label {
  overflow: hidden;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--line),
    0 3px 10px rgb(0 0 0 / 10%);
}

#controls button:active,
.entry:active {
  background: var(--pressed);
}

/* Leaflet positions this element; its children are offset from that point. */
.anchor {
  width: 0;
  height: 0;
}

.anchor > * {
  position: absolute;
  width: max-content;
}

.pin {
  display: grid;
  place-items: center;
  min-width: 32px;
  height: 32px;
  padding: 0 4px;
  border: 2px solid var(--onAccent);
  border-radius: 16px;
  box-shadow:
    0 0 0 1px var(--line),
    0 2px 6px rgb(0 0 0 / 25%);
  transform: translate(-50%, -50%);
}

/* Extends the touch target to 44 pt. */
.pin::before {
  content: '';
  position: absolute;
  inset: -8px;
}

.pin:active {
  filter: brightness(0.85);
}

.pin span {
  min-width: 20px;
  padding: 0 4px;
  border-radius: 10px;
  background: var(--card);
  font-size: 12px;
  font-weight: 800;
  line-height: 20px;
}

.pin span:empty {
  min-width: 10px;
  height: 10px;
}

.label {
  max-width: min(16.5rem, 64vw);
  border-radius: 12px;
}

.entry {
  display: grid;
  align-content: center;
  width: 100%;
  min-height: 44px;
  padding: 4px 10px 4px 9px;
  border-left: 4px solid var(--line);
  text-align: left;
}

.entry > * {
  overflow: hidden;
  text-overflow: ellipsis;
}

.entry strong {
  display: -webkit-box;
  max-width: 12.5rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  font-weight: 700;
}

.entry small {
  color: var(--mutedText);
  font-size: 0.88rem;
  white-space: nowrap;
}

.compact .entry {
  min-height: 32px;
}

.compact strong {
  display: block;
  white-space: nowrap;
}

.leader {
  height: 2px;
  margin-top: -1px;
  background: var(--mutedText);
  transform-origin: left;
  pointer-events: none;
}

.route {
  stroke: var(--mutedText);
}

.walk {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px 9px;
  border-radius: 1rem;
  background: var(--text);
  color: var(--card);
  font-size: 0.88rem;
  font-weight: 700;
  pointer-events: none;
}

.walk svg {
  width: 1rem;
  height: 1rem;
}

.walk.warning {
  background: var(--warningTint);
  box-shadow: inset 0 0 0 1px var(--warning);
  color: var(--warning);
}

.town {
  margin-top: -0.6rem;
  margin-left: -3px;
  color: var(--mutedText);
  font-size: 0.88rem;
  font-weight: 600;
  pointer-events: none;
}

.town::before {
  content: '';
  display: inline-block;
  width: 6px;
  height: 6px;
  margin: 0 4px 1px 0;
  border-radius: 3px;
  background: currentColor;
}

.selection {
  width: 44px;
  height: 44px;
  color: var(--onAccent);
  fill: var(--accent);
  filter: drop-shadow(0 2px 4px rgb(0 0 0 / 30%));
  transform: translate(-50%, -92%);
  pointer-events: none;
}

/* In the picker, the other locations are context: a tap on one picks the position under it. */
.picker .anchor * {
  pointer-events: none;
}
