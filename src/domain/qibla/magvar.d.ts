declare module 'magvar' {
  /** Degrees from true north to magnetic north, positive to the east. World Magnetic Model 2025. */
  export function magvar(latitude: number, longitude: number): number;
}
