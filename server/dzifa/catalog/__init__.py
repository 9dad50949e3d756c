"""Categories, products, bundles and showrooms."""
