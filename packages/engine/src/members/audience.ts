/** Returns whether content for `audience` reaches a member with `trait`. An empty audience matches everyone. */
export function matchesAudience<Trait>(audience: readonly Trait[], trait: Trait): boolean {
  return audience.length === 0 || audience.includes(trait);
}
