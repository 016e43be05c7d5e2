export interface CompassReading {
  /** Degrees clockwise from magnetic north to the top of the phone. */
  magneticHeading: number;
  needsCalibration: boolean;
}

export interface Compass {
  /**
   * Starts the sensor, for one listener at a time, and returns the function that stops it. Never
   * prompts. A phone without a magnetometer reports no error: it never calls `listener`.
   */
  subscribe(listener: (reading: CompassReading) => void): () => void;
}
