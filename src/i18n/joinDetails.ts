/** Joins the non-null parts with a middle dot: "Padel · Set 2". */
export function joinDetails(parts: (string | null)[]): string {
  return parts.filter(part => part !== null).join(' · ');
}
