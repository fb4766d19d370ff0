/** Returns the CPU time of this process, which unlike wall time does not depend on other processes. */
export function getCpuTimeMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}
