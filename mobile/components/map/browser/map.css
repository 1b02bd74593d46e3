.store-map {
  --land: #f4f3ec;
  --sea: #c3dfec;
  --rail: #c6c9cc;
  --station: #46607a;
  --user: #1a73e8;
  isolation: isolate;
}

.store-map,
.store-map > div {
  position: absolute !important;
  inset: 0;
}

.store-map .leaflet-container {
  background: color-mix(in srgb, var(--sea) var(--sea-share, 100%), var(--land));
  font-family: var(--font);
}

.store-map .land {
  fill: var(--land);
  fill-opacity: 1;
  stroke: color-mix(in srgb, #a3c6d6 var(--sea-share, 100%), var(--land));
  stroke-width: 1;
}

.store-map .rules {
  opacity: 0.5 !important;
  z-index: 300 !important;
  pointer-events: none;
}

.store-map .rules .leaflet-tile {
  background:
    linear-gradient(#fff 1px, transparent 0) 0 0 / 64px 64px,
    linear-gradient(90deg, #fff 1px, transparent 0) 0 0 / 64px 64px;
}

.store-map .tracks {
  stroke: var(--rail);
  stroke-width: 2;
}

.store-map .far .tracks {
  display: none;
}

.store-map .ring {
  fill: none;
  stroke: var(--primary);
  stroke-opacity: 0.25;
  stroke-width: 1;
}

.store-map .ring.limit {
  stroke-dasharray: 6 6;
  stroke-opacity: 0.8;
  stroke-width: 1.5;
}

.store-map .origin,
.store-map .user {
  border: 3px solid #fff;
  border-radius: 50%;
  box-sizing: border-box;
}

.store-map .origin {
  background: #fff;
  border-color: var(--ink);
  box-shadow: 0 0 0 2px #fff;
}

.store-map .user {
  background: var(--user);
  box-shadow:
    0 1px 4px rgb(0 0 0 / 35%),
    0 0 0 10px rgb(26 115 232 / 16%);
}

.store-map .pin svg {
  filter: drop-shadow(0 1px 2px rgb(0 0 0 / 30%));
  transform-origin: 50% 100%;
}

.store-map .drop {
  fill: var(--primary);
  stroke: #fff;
  stroke-width: 1.5;
}

.store-map .selected svg {
  transform: scale(1.25);
}

.store-map .selected .drop {
  fill: var(--selected);
}

.store-map .cluster {
  display: grid;
  place-items: center;
}

.store-map .cluster span {
  background: var(--primary);
  border: 2px solid #fff;
  border-radius: 16px;
  box-shadow: 0 0 0 4px color-mix(in srgb, var(--primary) 22%, transparent);
  box-sizing: border-box;
  color: #fff;
  font: 700 13px/27px var(--font);
  height: 32px;
  min-width: 32px;
  padding: 0 3px;
  text-align: center;
}

.store-map .zooming .labels {
  display: none;
}

.store-map .label span {
  color: var(--soft-ink);
  line-height: 1;
  paint-order: stroke;
  transform: translate(-50%, -50%);
  -webkit-text-stroke: 3px rgb(255 255 255 / 85%);
  white-space: nowrap;
}

.store-map .city-label span {
  color: var(--ink);
  font-weight: 700;
}

.store-map .town-label span {
  font-weight: 700;
}

.store-map .station-label::before {
  background: #fff;
  border: 2px solid var(--station);
  border-radius: 3px;
  content: '';
  inset: -4px;
  position: absolute;
}

.store-map .station-label span {
  color: var(--station);
  font-weight: 700;
}

.store-map .store-label span {
  color: var(--deep);
  font-weight: 700;
}

.store-map .ring-label span {
  color: var(--primary);
}

.store-map .leaflet-bottom {
  bottom: var(--covered);
}

.store-map .leaflet-control-scale {
  margin: 0 0 12px 16px;
}

.store-map .leaflet-control-scale-line {
  background: rgb(255 255 255 / 70%);
  border: solid var(--soft-ink);
  border-width: 0 1px 1px;
  color: var(--ink);
  font-size: 11px;
  text-shadow: none;
}
