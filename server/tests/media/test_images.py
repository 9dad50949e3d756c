from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from dzifa.errors import InvalidInputError
from dzifa.media.images import convert_image


def encode_image(image, image_format, **options):
    file = BytesIO()
    image.save(file, image_format, **options)
    return file


def convert_to_full_size(image, image_format, **options):
    encoded = convert_image(encode_image(image, image_format, **options))
    return Image.open(BytesIO(encoded.full_size))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_large_picture_is_scaled_to_both_sizes():
    encoded = convert_image(encode_image(Image.new("RGB", (4000, 3000)), "JPEG"))

    assert Image.open(BytesIO(encoded.full_size)).size == (1600, 1200)
    assert Image.open(BytesIO(encoded.thumbnail)).size == (560, 420)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_picture_is_rotated_upright(image_format):
    exif = build_exif(ExifTags.Base.Orientation, 6)

    image = convert_to_full_size(Image.new("RGB", (40, 20)), image_format, exif=exif)

    assert image.size == (20, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_removed(image_format):
    exif = build_exif(ExifTags.Base.Artist, "private")
    file = encode_image(Image.new("RGB", (8, 8)), image_format, exif=exif, xmp=b"private")

    encoded = convert_image(file)

    assert b"private" not in encoded.full_size + encoded.thumbnail


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("I;16", 32896, "PNG", (128, 128, 128)),
        ("L", 128, "JPEG", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
        ("P", (0, 0, 255), "PNG", (0, 0, 255)),
        ("RGBA", (0, 0, 255, 100), "PNG", (0, 0, 255, 100)),
    ],
)
def test_color_is_preserved(mode, color, image_format, expected_color):
    image = convert_to_full_size(Image.new(mode, (8, 8), color), image_format)

    assert image.getpixel((4, 4)) == pytest.approx(expected_color, abs=4)


def test_color_profile_is_applied():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_and_blue_swapped = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )
    source = Image.new("RGBA", (8, 8), (255, 0, 0, 100))

    image = convert_to_full_size(source, "PNG", icc_profile=red_and_blue_swapped)

    assert image.getpixel((4, 4)) == pytest.approx((0, 0, 255, 100), abs=4)


def test_unusable_color_profile_is_ignored():
    image = convert_to_full_size(Image.new("RGB", (8, 8), "red"), "JPEG", icc_profile=b"invalid")

    assert image.getpixel((4, 4)) == pytest.approx((255, 0, 0), abs=4)


def test_picture_over_pixel_limit_is_refused():
    with pytest.raises(InvalidInputError, match="80 megapixels"):
        convert_image(encode_image(Image.new("1", (9000, 9000)), "PNG"))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_picture_is_refused(image_format):
    content = encode_image(Image.radial_gradient("L"), image_format).getvalue()

    with pytest.raises(InvalidInputError, match="damaged or incomplete"):
        convert_image(BytesIO(content[: len(content) // 2]))
