"""Loops along the streets that the preview's map draws (app/dev/device/street-grid.ts)."""

from collections.abc import Sequence
from itertools import pairwise
from math import cos, dist, radians, sin
from random import Random

from dayleaf.movement.entities import BestEfforts, RoutePoint, RouteSummary

ORIGIN_LAT, ORIGIN_LNG = 52.5, 13.4
BLOCK_METERS = 120
GRID_ANGLE = radians(10)
METERS_PER_DEGREE = 111_195.08
CORNER_CUT_BLOCKS = 0.18
MAX_STEP_METERS = 200
OUTLINE_SIZE = 100

Point = tuple[float, float]
# Metres and seconds from the start of a run.
Progress = tuple[float, float]

# The corners of each loop, in blocks east and north of the origin.
SHORT_LOOPS: tuple[Sequence[Point], ...] = (
    ((0, 0), (0, 4), (3, 4), (3, 10), (10, 10), (10, 3), (5, 3), (5, -3), (1, -3), (1, -1)),
    ((0, 0), (-4, 0), (-4, 3), (-8, 3), (-8, 8), (-2, 8), (-2, 6), (2, 6), (2, 0), (1, 0)),
    ((0, 0), (0, -5), (4, -5), (4, -9), (11, -9), (11, -2), (7, -2), (7, 3), (0, 3), (0, 1)),
)
LONG_LOOPS: tuple[Sequence[Point], ...] = (
    (
        *((0, 0), (0, 7), (-6, 7), (-6, 16), (2, 16), (2, 21), (13, 21), (13, 12), (9, 12)),
        *((9, 5), (15, 5), (15, -2), (2, -2), (2, 0)),
    ),
    (
        *((0, 0), (8, 0), (8, -6), (20, -6), (20, 4), (14, 4), (14, 13), (4, 13), (4, 9)),
        *((-5, 9), (-5, 0), (-1, 0)),
    ),
)


def _interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    return start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction


def project_loop(corners: Sequence[Point]) -> list[Point]:
    """Return the loop in metres east and north, with its corners cut as a runner cuts them."""
    points = [corners[0]]
    for previous, corner, next_corner in zip(corners, corners[1:], corners[2:], strict=False):
        points += [
            _interpolate_point(corner, neighbour, CORNER_CUT_BLOCKS / dist(corner, neighbour))
            for neighbour in (previous, next_corner)
        ]
    return [
        (
            BLOCK_METERS * (column * cos(GRID_ANGLE) - row * sin(GRID_ANGLE)),
            BLOCK_METERS * (column * sin(GRID_ANGLE) + row * cos(GRID_ANGLE)),
        )
        for column, row in [*points, corners[-1]]
    ]


def _subdivide_line(line: Sequence[Point]) -> list[Point]:
    points = [line[0]]
    for start, end in pairwise(line):
        step_count = int(dist(start, end) // MAX_STEP_METERS) + 1
        points += [
            _interpolate_point(start, end, (step + 1) / step_count) for step in range(step_count)
        ]
    return points


def _get_altitude(point: Point) -> float:
    return 48 + 17 * sin(point[0] / 520 + 0.6) + 12 * sin(point[1] / 370)


def _build_outline(line: Sequence[Point]) -> list[list[int]]:
    xs, ys = [x for x, _ in line], [-y for _, y in line]
    scale = OUTLINE_SIZE / max(max(xs) - min(xs), max(ys) - min(ys))

    def scale_values(values: list[float]) -> list[int]:
        center = (min(values) + max(values)) / 2
        return [round(OUTLINE_SIZE / 2 + (value - center) * scale) for value in values]

    return [[x, y] for x, y in zip(scale_values(xs), scale_values(ys), strict=True)]


def _find_best_effort(samples: Sequence[Progress], meters: int) -> int | None:
    durations = []
    for start_meters, start_seconds in samples:
        end = next((end for end in samples if end[0] - start_meters >= meters), None)
        if end:
            durations.append(round((end[1] - start_seconds) * meters / (end[0] - start_meters)))
    return min(durations, default=None)


def generate_route(
    line: Sequence[Point], start_time: int, seconds_per_km: float, random: Random
) -> tuple[list[RoutePoint], RouteSummary, float]:
    """Return a run along `line` from `start_time` in epoch milliseconds, and its metres."""
    points = _subdivide_line(line)
    samples: list[Progress] = [(0, 0)]
    drift = 0.05
    for start, end in pairwise(points):
        meters = dist(start, end)
        slope = (_get_altitude(end) - _get_altitude(start)) / meters
        drift = 0.85 * drift + random.gauss(0, 0.015)
        seconds = meters / 1000 * seconds_per_km * (1 + 1.5 * slope + drift)
        samples.append((samples[-1][0] + meters, samples[-1][1] + seconds))
    route = [
        RoutePoint(
            lat=round(ORIGIN_LAT + y / METERS_PER_DEGREE, 6),
            lng=round(ORIGIN_LNG + x / (METERS_PER_DEGREE * cos(radians(ORIGIN_LAT))), 6),
            t=start_time + round(seconds * 1000),
            alt=round(_get_altitude((x, y)), 1),
        )
        for (x, y), (_, seconds) in zip(points, samples, strict=True)
    ]
    total_meters, total_seconds = samples[-1]
    summary = RouteSummary(
        moving_seconds=round(total_seconds, 3),
        elapsed_seconds=round(total_seconds, 3),
        outline=_build_outline(line),
        best_efforts=BestEfforts(
            one_km=_find_best_effort(samples, 1000),
            five_km=_find_best_effort(samples, 5000),
            ten_km=_find_best_effort(samples, 10_000),
        ),
        has_estimated_times=False,
    )
    return route, summary, round(total_meters, 1)
