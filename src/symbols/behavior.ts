export const PATH_KINDS = [
  /** Always open: a gallery, a hose, a filter. */
  "open",
  /** Opened by pressure at `from`, and closed in the other direction: a check or a sequence valve. */
  "oneWay",
  /** Never deadheads its inlet, but may not carry the whole flow: an orifice, a divider, a selector. */
  "partial",
  /** Inline, and able to stop the flow: a shutoff, a needle valve, a motor that stalls. */
  "closable",
  /** Exists only in some positions of a directional valve, or while a pilot holds a check open. */
  "switched",
  /** Limits the pressure at `from` by discharging to `to`. */
  "relief",
] as const;
export type PathKind = (typeof PATH_KINDS)[number];

/** Two port ids. Only `oneWay` and `relief` paths have a direction. */
export type InternalPath = readonly [from: string, to: string];

export const PORT_ROLES = [
  /** Normally left plugged or not drawn. */
  "optional",
  "tank",
  /** Must be supplied with oil. The loop ports of a reversible pump are outlets only. */
  "pumpInlet",
  "pumpOutlet",
  /** Consumes oil: an actuator, a motor, an accumulator. */
  "load",
  /** Closes the passage that it is joined to. */
  "plug",
  /** Closed until equipment outside the drawing is coupled to it. */
  "coupling",
  /** A measuring port, which accepts any line type. */
  "gauge",
  /** Leads to components that the drawing does not show. */
  "opaque",
] as const;
export type PortRole = (typeof PORT_ROLES)[number];

/** What the circuit check knows about a symbol. A port with no path and no role is a dead end that needs a line. */
export interface HydraulicBehavior {
  readonly paths?: Readonly<Partial<Record<PathKind, readonly InternalPath[]>>>;
  /** Port ids by role. */
  readonly roles?: Readonly<Partial<Record<PortRole, readonly string[]>>>;
  /** A power-driven fixed-displacement pump that has no built-in relief. */
  readonly needsRelief?: boolean;
  /** Each outlet of the pump is the return or inlet of the other, as in a closed loop. */
  readonly isReversible?: boolean;
  /** Mounted on or in a reservoir, so it may be drawn over one. */
  readonly isTankAccessory?: boolean;
}
