"""Triggers that keep edits made in SQL consistent"""

from alembic import op

revision = "0002"
down_revision = "0001"

# Each word is stored as typed, for prefix matches ("ribb" for Ribbed), and stemmed, for plurals.
SEARCH_FUNCTIONS = """
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE FUNCTION normalize_search_text(source text) RETURNS text LANGUAGE sql STABLE
RETURN trim(regexp_replace(replace(lower(unaccent(source)), '''', ''), '[^a-z0-9]+', ' ', 'g'));

CREATE FUNCTION build_search_vector(source text, weight "char") RETURNS tsvector
LANGUAGE sql STABLE
RETURN setweight(
    to_tsvector('simple', normalize_search_text(source))
        || to_tsvector('english', normalize_search_text(source)),
    weight
);

CREATE FUNCTION build_search_query(source text) RETURNS tsquery LANGUAGE sql STABLE
RETURN (
    SELECT string_agg(
        '(' || concat_ws(' | ', word || ':*', (ts_lexize('english_stem', word))[1]) || ')', ' & '
    )::tsquery
    FROM string_to_table(normalize_search_text(source), ' ') AS word
);
"""

PRODUCT_TRIGGERS = """
CREATE FUNCTION set_product_search_vector() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_vector = build_search_vector(NEW.name, 'A')
        || build_search_vector(
            coalesce((SELECT name FROM categories WHERE id = NEW.category_id), ''), 'B')
        || build_search_vector(array_to_string(NEW.tags, ' '), 'C');
    RETURN NEW;
END $$;

CREATE TRIGGER set_search_vector BEFORE INSERT OR UPDATE OF name, category_id, tags ON products
FOR EACH ROW EXECUTE FUNCTION set_product_search_vector();

CREATE FUNCTION reindex_category_products() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Lock in id order, as checkout does.
    PERFORM FROM products WHERE category_id = NEW.id ORDER BY id FOR NO KEY UPDATE;
    UPDATE products SET category_id = category_id WHERE category_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER reindex_products AFTER UPDATE OF name ON categories
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION reindex_category_products();

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.updated_at = clock_timestamp();
    RETURN NEW;
END $$;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON products
FOR EACH ROW EXECUTE FUNCTION set_updated_at();
"""

ORDER_TRIGGERS = """
CREATE FUNCTION reject_direct_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF current_setting('dzifa.allow_status_change', true) IS DISTINCT FROM 'on' THEN
        RAISE EXCEPTION 'Change orders.status with POST /staff/orders/{id}/status, which also '
            'records the event, restores stock and notifies the customer.';
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER reject_direct_status_change BEFORE UPDATE OF status ON orders
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION reject_direct_status_change();
"""


def upgrade() -> None:
    op.execute(SEARCH_FUNCTIONS)
    op.execute(PRODUCT_TRIGGERS)
    op.execute(ORDER_TRIGGERS)
