"""Create the import tables"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("added_book_count", sa.Integer(), nullable=False),
        sa.Column("added_tip_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_imports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imports")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_imports_user_id_idempotency_key")
        ),
    )
    op.create_table(
        "imported_books",
        sa.Column("book_id", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("author", sa.Text(), nullable=True),
        sa.Column("initial_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["book_id", "user_id"],
            ["books.id", "books.user_id"],
            name=op.f("fk_imported_books_book_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["imports.id"],
            name=op.f("fk_imported_books_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_imported_books_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("book_id", "import_id", name=op.f("pk_imported_books")),
    )
    op.create_index(
        op.f("ix_imported_books_import_id"), "imported_books", ["import_id"], unique=False
    )
    op.create_index(op.f("ix_imported_books_user_id"), "imported_books", ["user_id"], unique=False)
    op.create_table(
        "imported_tips",
        sa.Column("book_id", sa.Uuid(), nullable=False),
        sa.Column("tip_id", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sa.LargeBinary(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("initial_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["book_id", "user_id"],
            ["books.id", "books.user_id"],
            name=op.f("fk_imported_tips_book_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["imports.id"],
            name=op.f("fk_imported_tips_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_imported_tips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("book_id", "tip_id", "fingerprint", name=op.f("pk_imported_tips")),
    )
    op.create_index(
        op.f("ix_imported_tips_import_id"), "imported_tips", ["import_id"], unique=False
    )
    op.create_index(op.f("ix_imported_tips_user_id"), "imported_tips", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_imported_tips_user_id"), table_name="imported_tips")
    op.drop_index(op.f("ix_imported_tips_import_id"), table_name="imported_tips")
    op.drop_table("imported_tips")
    op.drop_index(op.f("ix_imported_books_user_id"), table_name="imported_books")
    op.drop_index(op.f("ix_imported_books_import_id"), table_name="imported_books")
    op.drop_table("imported_books")
    op.drop_table("imports")
