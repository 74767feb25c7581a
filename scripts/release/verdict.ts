export interface Verdict {
  claim: string;
  /** Why the claim does not hold. Empty when it does. */
  faults: string[];
}
