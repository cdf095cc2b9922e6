"""Estimates, from the quads of text lines alone, the homography that makes a page frontal.

Page edges are often outside a photo, so the estimate relies on typography instead: lines are
parallel, and the starts, centers or ends of lines are aligned in columns.
"""

import numpy as np

from daycatch.readers.image.engine import FloatArray

MAX_ROW_SHEAR = 0.09
MAX_COLUMN_SHEAR = 0.2
# The relative change of scale between the center and the edge of the text.
MAX_CONVERGENCE = 0.24
SEARCH_STEP_COUNT = 49
# Alignment tolerances, in median line heights.
ROW_TOLERANCE = 0.15
COLUMN_TOLERANCE = 0.3
LEVEL_TOLERANCE = 0.3
# The share of its alignment score that the strongest correction forfeits.
CORRECTION_PENALTY = 0.15
# The margin that the detector adds at each end of a line, in line heights.
QUAD_PADDING = 0.25
MAX_ANGLE_DEVIATION = np.radians(12)
MIN_SIDE_BY_SIDE_COUNT = 8


def transform_points(homography: FloatArray, points: FloatArray) -> FloatArray:
    projected = points @ homography[:, :2].T + homography[:, 2]
    return projected[..., :2] / projected[..., 2:]


def measure_quads(quads: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the widths and the heights of `quads`."""
    widths = np.linalg.norm(quads[:, 1] - quads[:, 0], axis=1)
    heights = np.linalg.norm(quads[:, 3] - quads[:, 0], axis=1)
    return widths, heights


def select_parallel_quads(quads: FloatArray) -> FloatArray:
    """Keep the quads along the dominant text direction, with their first edge in that direction.

    The direction is ambiguous by a half turn, which only recognition can resolve.
    """
    widths, heights = measure_quads(quads)
    quads = np.where((heights > widths)[:, None, None], np.roll(quads, 1, axis=1), quads)
    angles = np.angle(_compute_directions(quads))
    is_parallel = np.abs(np.sin(angles[:, None] - angles)) < np.sin(MAX_ANGLE_DEVIATION)
    # A single digit is taller than wide, so only elongation counts as evidence of a direction.
    dominant_index = np.argmax(is_parallel @ np.abs(widths - heights))
    is_reversed = np.cos(angles - angles[dominant_index]) < 0
    quads = np.where(is_reversed[:, None, None], reverse_quads(quads), quads)
    return np.compress(is_parallel[dominant_index], quads, axis=0)


def reverse_quads(quads: FloatArray) -> FloatArray:
    return np.roll(quads, 2, axis=1)


def estimate_homography(quads: FloatArray) -> FloatArray | None:
    """Map the image so that the first edge of each quad points right and columns are vertical.

    Return None if the lines are level already, as in a screenshot.
    """
    homography = _estimate_rotation(quads)
    homography = _estimate_row_correction(transform_points(homography, quads)) @ homography
    level_quads = transform_points(homography, quads)
    vertical_shifts = (level_quads - quads)[..., 1]
    if np.ptp(vertical_shifts) < LEVEL_TOLERANCE * np.median(measure_quads(quads)[1]):
        return None
    return _estimate_column_correction(level_quads) @ homography


def _compute_directions(quads: FloatArray) -> np.typing.NDArray[np.complex128]:
    return np.asarray((quads[:, 1] - quads[:, 0]) @ np.array([1, 1j]), dtype=np.complex128)


def _estimate_rotation(quads: FloatArray) -> FloatArray:
    """Rotate about the center of the text, which becomes the origin."""
    directions = _compute_directions(quads)
    angle = np.angle(np.sum(directions * np.abs(directions)))
    cosine, sine = np.cos(angle), np.sin(angle)
    center_x, center_y = quads.mean(axis=(0, 1))
    rotation: FloatArray = np.array([[cosine, sine, 0], [-sine, cosine, 0], [0, 0, 1]])
    translation: FloatArray = np.array([[1, 0, -center_x], [0, 1, -center_y], [0, 0, 1]])
    return rotation @ translation


def _estimate_row_correction(quads: FloatArray) -> FloatArray:
    widths, heights = measure_quads(quads)
    line_height = float(np.median(heights))
    center_lines = [
        np.linspace((quad[0] + quad[3]) / 2, (quad[1] + quad[2]) / 2, 2 + int(width / line_height))
        for quad, width in zip(quads, widths, strict=True)
    ]
    points = np.concatenate(center_lines)[:, ::-1]
    tolerance = ROW_TOLERANCE * line_height
    shear, convergence = _search_alignment([points], MAX_ROW_SHEAR, MAX_CONVERGENCE, tolerance)
    return np.array([[1, 0, 0], [shear, 1, 0], [convergence, 0, 1]])


def _estimate_column_correction(quads: FloatArray) -> FloatArray:
    _, heights = measure_quads(quads)
    padding = np.outer(heights, [QUAD_PADDING, 0])
    starts = (quads[:, 0] + quads[:, 3]) / 2 + padding
    ends = (quads[:, 1] + quads[:, 2]) / 2 - padding
    tolerance = COLUMN_TOLERANCE * float(np.median(heights))
    point_sets = [starts, (starts + ends) / 2, ends]
    # One column does not determine the convergence, and a search would only fit noise.
    has_neighbor = (np.abs(starts[:, None, 1] - starts[:, 1]) < tolerance).sum(axis=1) > 1
    max_convergence = MAX_CONVERGENCE if has_neighbor.sum() >= MIN_SIDE_BY_SIDE_COUNT else 0
    shear, convergence = _search_alignment(point_sets, MAX_COLUMN_SHEAR, max_convergence, tolerance)
    return np.array([[1, shear, 0], [0, 1, 0], [0, convergence, 1]])


def _search_alignment(
    point_sets: list[FloatArray], max_shear: float, max_convergence: float, tolerance: float
) -> tuple[float, float]:
    """Find the parameters for which `(u + shear * v) / (1 + convergence * v)` clusters best."""
    radius = max(np.abs(points).max() for points in point_sets)
    steps = np.linspace(-1, 1, SEARCH_STEP_COUNT)
    shear_steps, convergence_steps = (grid.ravel() for grid in np.meshgrid(steps, steps))
    shears = shear_steps * max_shear
    convergences = convergence_steps * max_convergence / radius
    scores = np.zeros(len(shears))
    for u, v in (points.T for points in point_sets):
        for index, (shear, convergence) in enumerate(zip(shears, convergences, strict=True)):
            scores[index] += _score_clustering((u + shear * v) / (1 + convergence * v) / tolerance)
    strengths = (np.abs(shear_steps) + np.abs(convergence_steps)) / 2
    best_index = np.argmax(scores * (1 - CORRECTION_PENALTY * strengths))
    return shears[best_index], convergences[best_index]


def _score_clustering(positions: FloatArray) -> float:
    """Return the energy of the smoothed histogram, which grows with each pair closer than 1."""
    histogram = np.bincount(((positions - positions.min()) * 4).astype(int))
    smoothed = np.convolve(histogram, [1.0, 2.0, 3.0, 4.0, 3.0, 2.0, 1.0])
    return float(smoothed @ smoothed)
