import { type BoxEdges, getUnionEdges, isSameEdges } from "@/geometry/box-edges";
import type { BoxIndex } from "@/geometry/box-index";
import type { Obstacle } from "./obstacles";

type ObstaclePredicate = (obstacle: Obstacle) => boolean;

/** Answers the queries of one label search and records the answers, which tell later whether to repeat the search. */
export class ObstacleQueries {
  /** Every obstacle that a query returned. */
  private readonly foundObstacles: Obstacle[] = [];
  /** The queries that missed no obstacle, so that an added obstacle changes their answer. */
  private readonly exhaustiveQueries: { area: BoxEdges; predicate: ObstaclePredicate }[] = [];
  /** The union of the areas of `exhaustiveQueries`. */
  private exhaustiveArea: BoxEdges | undefined;

  /** `defaultPredicate` applies to each query that has no predicate. */
  constructor(
    private readonly index: BoxIndex<Obstacle>,
    private readonly defaultPredicate: ObstaclePredicate,
  ) {}

  /** Returns any one obstacle that overlaps `area` and satisfies `predicate`. */
  findObstacle(area: BoxEdges, predicate = this.defaultPredicate): Obstacle | undefined {
    const obstacle = this.index.find(area, predicate);
    if (obstacle) this.foundObstacles.push(obstacle);
    else this.recordExhaustiveQuery(area, predicate);
    return obstacle;
  }

  /** Returns up to `maxCount` obstacles that overlap `area` and satisfy `predicate`. */
  listObstacles(area: BoxEdges, predicate = this.defaultPredicate, maxCount = Infinity): readonly Obstacle[] {
    const obstacles = this.index.filter(area, predicate, maxCount);
    this.foundObstacles.push(...obstacles);
    if (obstacles.length < maxCount) this.recordExhaustiveQuery(area, predicate);
    return obstacles;
  }

  /**
   * Returns whether every answer still holds after `added` and `removed`. A re-routed net keeps most of its segments,
   * so an added obstacle with the same edges replaces a removed one in the record.
   */
  revalidate(added: BoxIndex<Obstacle>, removed: ReadonlySet<Obstacle>): boolean {
    const hasNearbyAddition = this.exhaustiveArea && added.find(this.exhaustiveArea);
    if (hasNearbyAddition && this.exhaustiveQueries.some(({ area, predicate }) => added.find(area, predicate))) {
      return false;
    }
    return this.foundObstacles.every((obstacle, index) => {
      if (!removed.has(obstacle)) return true;
      const replacement = added.find(obstacle, (other) => other.kind === obstacle.kind && isSameEdges(other, obstacle));
      if (replacement) this.foundObstacles[index] = replacement;
      return replacement !== undefined;
    });
  }

  private recordExhaustiveQuery(area: BoxEdges, predicate: ObstaclePredicate): void {
    this.exhaustiveQueries.push({ area, predicate });
    this.exhaustiveArea = this.exhaustiveArea ? getUnionEdges(this.exhaustiveArea, area) : area;
  }
}
