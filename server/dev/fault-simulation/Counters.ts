export class Counters {
  private readonly countByName = new Map<string, number>();

  getCount(name: string): number {
    return this.countByName.get(name) ?? 0;
  }

  incrementCount(name: string): void {
    this.countByName.set(name, this.getCount(name) + 1);
  }

  formatCounts(): string {
    return [...this.countByName]
      .sort(([first], [second]) => first.localeCompare(second))
      .map(([name, count]) => `${String(count).padStart(7)}  ${name}`)
      .join('\n');
  }
}
