import numpy as np

from daycatch.readers.image.perspective import (
    estimate_homography,
    select_parallel_quads,
    transform_points,
)

ROW_COUNT = 8
COLUMN_COUNT = 4
LINE_HEIGHT = 40
CAMERA_HOMOGRAPHY = np.array([[0.98, -0.1, 700], [0.14, 0.99, 600], [0.0001, 0.00015, 1]])


def create_quad(left, top, width, height=LINE_HEIGHT):
    return np.array([[0, 0], [width, 0], [width, height], [0, height]]) + np.array(
        [left, top], float
    )


def create_table_quads():
    return np.array(
        [
            create_quad(300 * column - 600, 100 * row - 400, 120 + 37 * (row + column) % 110)
            for row in range(ROW_COUNT)
            for column in range(COLUMN_COUNT)
        ]
    )


def rectify_table_photo():
    """Return the top left corner of each cell, indexed by row and column."""
    quads = transform_points(CAMERA_HOMOGRAPHY, create_table_quads())
    corners = transform_points(estimate_homography(quads), quads)[:, 0]
    return corners.reshape(ROW_COUNT, COLUMN_COUNT, 2)


def test_rows_of_an_oblique_photo_become_level():
    assert np.ptp(rectify_table_photo()[..., 1], axis=1).max() < LINE_HEIGHT / 4


def test_columns_of_an_oblique_photo_become_vertical():
    assert np.ptp(rectify_table_photo()[..., 0], axis=0).max() < LINE_HEIGHT / 4


def test_level_image_needs_no_homography():
    assert estimate_homography(create_table_quads()) is None


def test_single_digits_do_not_outvote_the_text_direction():
    title = create_quad(0, 0, width=600)
    digits = [create_quad(100 * index, 100, width=25) for index in range(9)]

    assert select_parallel_quads(np.array([title, *digits])).tolist() == [title.tolist()]
