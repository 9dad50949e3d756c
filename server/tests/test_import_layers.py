import ast
from graphlib import TopologicalSorter
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent

# A package or top-level module imports only from the rows under its own.
LAYERS = [
    {"__main__"},
    {"app", "cli"},
    {"api", "console", "public_pages", "scheduler"},
    {"account_deletion", "cleanup", "favourites", "inventory", "pages"},
    {"design_requests", "inspiration", "orders"},
    {"catalog", "notifications"},
    {"media"},
    {"accounts", "staff"},
]
# Everything else is infrastructure, which imports only other infrastructure.
INFRASTRUCTURE_INDEX = len(LAYERS)
LAYER_INDEXES = {name: index for index, layer in enumerate(LAYERS) for name in layer}


def list_imported_names(path):
    names = []
    for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.Import):
            names += [alias.name for alias in node.names]
        elif isinstance(node, ast.ImportFrom):
            names += [node.module, *(f"{node.module}.{alias.name}" for alias in node.names)]
    return names


def build_import_graph():
    """Return the dzifa modules that each dzifa module imports."""
    paths = {
        ".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts): path
        for path in SERVER_DIRECTORY.glob("dzifa/**/*.py")
    }
    return {module: paths.keys() & list_imported_names(path) for module, path in paths.items()}


def is_import_allowed(importer, imported):
    # Alembic's entry point imports the API to register every model.
    if importer == "dzifa.migrations.env":
        return True
    importer_package, imported_package = importer.split(".")[1], imported.split(".")[1]
    if imported_package == importer_package or imported_package not in LAYER_INDEXES:
        return True
    importer_index = LAYER_INDEXES.get(importer_package, INFRASTRUCTURE_INDEX)
    return importer_index < LAYER_INDEXES[imported_package]


def test_packages_import_only_from_lower_layers():
    violations = [
        f"{importer} imports {imported}"
        for importer, imported_modules in build_import_graph().items()
        for imported in imported_modules
        if not is_import_allowed(importer, imported)
    ]

    assert violations == []


def test_modules_have_no_import_cycle():
    # static_order raises CycleError, which names the modules of the cycle.
    modules = list(TopologicalSorter(build_import_graph()).static_order())

    assert modules.index("dzifa.config") < modules.index("dzifa.app")


def test_server_imports_no_development_code():
    imported_packages = {
        name.partition(".")[0]
        for path in SERVER_DIRECTORY.glob("dzifa/**/*.py")
        for name in list_imported_names(path)
    }

    assert imported_packages & {"benchmarks", "dev", "tests"} == set()
