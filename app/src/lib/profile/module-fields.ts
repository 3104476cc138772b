/** Returns the profile fields that follow from the enabled modules. */
export function toModuleFields(modules: string[]): { modules: string[]; cycle_enabled: boolean } {
  return { modules, cycle_enabled: modules.includes('cycle') };
}
