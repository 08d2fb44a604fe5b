import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Coordinates } from '@domain/geo/coordinates';

import { deviceStore } from '../device/simulatedDevice';
import { POSITIONS } from '../positions';

/** One step is about 25 m at the city's latitude. */
const STEPS = [
  { label: 'West', arrow: '←', lat: 0, lon: -0.000325 },
  { label: 'North', arrow: '↑', lat: 0.000225, lon: 0 },
  { label: 'South', arrow: '↓', lat: -0.000225, lon: 0 },
  { label: 'East', arrow: '→', lat: 0, lon: 0.000325 },
];

function setPosition(position: Coordinates): void {
  deviceStore.setState({ position });
}

function submitCoordinates(form: FormData): void {
  setPosition({ lat: Number(form.get('lat')), lon: Number(form.get('lon')) });
}

export function PositionSection(): ReactNode {
  const { lat, lon } = useStore(deviceStore, (state) => state.position);
  return (
    <section>
      <h2>Position</h2>
      <div className="wrap">
        {Object.values(POSITIONS).map(({ label, ...preset }) => (
          <button
            key={label}
            aria-pressed={preset.lat === lat && preset.lon === lon}
            onClick={() => setPosition(preset)}
          >
            {label}
          </button>
        ))}
      </div>
      <form key={`${lat},${lon}`} className="row" action={submitCoordinates}>
        <input
          name="lat"
          aria-label="Latitude"
          type="number"
          required
          step="any"
          min={-85}
          max={85}
          defaultValue={lat.toFixed(5)}
        />
        <input
          name="lon"
          aria-label="Longitude"
          type="number"
          required
          step="any"
          min={-180}
          max={180}
          defaultValue={lon.toFixed(5)}
        />
        <button>Go</button>
      </form>
      <div className="row">
        <span>Walk 25 m</span>
        {STEPS.map((step) => (
          <button
            key={step.label}
            aria-label={step.label}
            onClick={() => setPosition({ lat: lat + step.lat, lon: lon + step.lon })}
          >
            {step.arrow}
          </button>
        ))}
      </div>
    </section>
  );
}
