.map.leaflet-container {
  z-index: 0;
  background: none;
}

.map {
  position: absolute;
  inset: 0;
}

.map path:focus {
  outline: none;
}

.map-marker {
  position: absolute;
  display: flex;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  translate: -50% -50%;
  cursor: pointer;
}

.map-marker img {
  width: 44px;
  height: 44px;
}

.map-cluster {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  aspect-ratio: 1;
  border: 2px solid #fff;
  border-radius: 50%;
  background: #0b0b0b;
  box-shadow: 0 1px 3px rgb(0 0 0 / 28%);
  color: #fff;
  font: 13px Inter_600SemiBold;
}

.map-user-dot {
  height: 100%;
  border-radius: 50%;
  background: radial-gradient(circle, #1668c7 6.5px, #fff 7px 9.5px, rgb(22 104 199 / 18%) 10px);
}
