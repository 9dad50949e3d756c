"""Matching of a sheet's category names to categories."""

from collections.abc import Sequence
from uuid import uuid4

from dzifa.catalog.categories import get_next_sort_index
from dzifa.catalog.models import Category
from dzifa.catalog.slugs import build_slug


class CategoryMatcher:
    """Ignores case, accents and punctuation. `new_categories` collects the unsaved categories."""

    def __init__(self, categories: Sequence[Category]) -> None:
        self.categories_by_id = {category.id: category for category in categories}
        # A renamed category keeps its slug, so its former name also matches unless it is reused.
        self.categories_by_slug = {category.slug: category for category in categories} | {
            build_slug(category.name): category for category in categories
        }
        self.first_new_sort_index = get_next_sort_index(categories)
        self.new_categories: list[Category] = []

    def get_or_build_category(self, name: str) -> Category:
        slug = build_slug(name)
        if slug not in self.categories_by_slug:
            sort_index = self.first_new_sort_index + len(self.new_categories)
            category = Category(id=uuid4(), name=name, slug=slug, sort=sort_index, active=True)
            self.categories_by_slug[slug] = self.categories_by_id[category.id] = category
            self.new_categories.append(category)
        return self.categories_by_slug[slug]
