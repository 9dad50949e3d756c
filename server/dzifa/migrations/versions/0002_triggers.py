"""Triggers that keep edits made in SQL consistent"""

from alembic import op

revision = "0002"
down_revision = "0001"

# Each word is indexed twice at one position: as written, for prefixes ("ribb" for Ribbed), and as
# its stem, for plurals. A stem starts with "=", so that no prefix matches it.
SEARCH_FUNCTIONS = """
CREATE EXTENSION IF NOT EXISTS unaccent;

-- translate() deletes apostrophes and maps the Ghanaian letters that unaccent() does not.
CREATE FUNCTION normalize_search_text(source text) RETURNS text LANGUAGE sql STABLE
RETURN lower(translate(unaccent(source), 'ɔƆɣƔǝƎəƏʒƷε''', 'ooggeeeezze') COLLATE "C");

CREATE FUNCTION split_search_words(source text) RETURNS TABLE (word text, ordinal bigint)
LANGUAGE sql STABLE
BEGIN ATOMIC
    SELECT captures[1], ordinal
    FROM regexp_matches(normalize_search_text(source), '[a-z]+|[0-9]+', 'g')
        WITH ORDINALITY AS matches (captures, ordinal);
END;

CREATE FUNCTION build_search_stem(word text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN '=' || coalesce((ts_lexize('english_stem', word))[1], word);

CREATE FUNCTION build_search_vector(source text, weight text) RETURNS tsvector LANGUAGE sql STABLE
RETURN (
    SELECT coalesce(string_agg(concat(lexeme, ':', ordinal, weight), ' '), '')::tsvector
    FROM split_search_words(source), unnest(ARRAY[word, build_search_stem(word)]) AS lexeme
    -- No query is longer, and levenshtein() refuses more than 255 characters.
    WHERE length(word) <= 200
);
"""

PRODUCT_TRIGGERS = """
CREATE FUNCTION set_product_search_vector() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    -- As a subquery below, this would make PostgreSQL plan build_search_vector() for every row.
    category_name text = (SELECT name FROM categories WHERE id = NEW.category_id);
BEGIN
    NEW.search_vector = build_search_vector(NEW.name, 'A')
        || build_search_vector(category_name, 'B')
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

-- Without this, checkout would allocate the number of an order that was inserted in SQL.
CREATE FUNCTION advance_order_counter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO order_counters (day, order_count)
    VALUES (to_date(split_part(NEW.number, '-', 2), 'YYMMDD'), split_part(NEW.number, '-', 3)::int)
    ON CONFLICT (day) DO UPDATE SET order_count = excluded.order_count
    WHERE order_counters.order_count < excluded.order_count;
    RETURN NULL;
END $$;

CREATE TRIGGER advance_order_counter AFTER INSERT OR UPDATE OF number ON orders
FOR EACH ROW WHEN (NEW.number ~ '^DZ-[0-9]{6}-[0-9]{4,9}$')
EXECUTE FUNCTION advance_order_counter();
"""


def upgrade() -> None:
    op.execute(SEARCH_FUNCTIONS)
    op.execute(PRODUCT_TRIGGERS)
    # Runs set_search_vector for the existing products.
    op.execute("UPDATE products SET name = name")
    op.execute(ORDER_TRIGGERS)
