from copy import deepcopy

from dawnleaf.imports.parsed_file import ParsedFile, SkippedGroup
from dawnleaf.imports.planning import BookPlan
from dawnleaf.imports.schemas import BookPreview, ImportPreview

SAMPLE_TIP_COUNT = 3


def build_preview(parsed_file: ParsedFile, plans: list[BookPlan]) -> ImportPreview:
    return ImportPreview(
        format=parsed_file.format,
        books=[build_book_preview(index, plan) for index, plan in enumerate(plans)],
        skipped=list_skipped_groups(parsed_file, plans),
    )


def build_book_preview(index: int, plan: BookPlan) -> BookPreview:
    return BookPreview(
        index=index,
        title=plan.record.title,
        author=plan.record.author,
        status=plan.record.status,
        is_in_library=plan.saved_book_id is not None,
        new_tip_count=len(plan.new_tips),
        saved_tip_count=len(plan.saved_tip_ids),
        long_tip_count=sum(tip.highlight_text is not None for _, tip in plan.new_tips),
        sample_tips=[tip.text for _, tip in plan.new_tips[:SAMPLE_TIP_COUNT]],
    )


def list_skipped_groups(parsed_file: ParsedFile, plans: list[BookPlan]) -> list[SkippedGroup]:
    skipped = deepcopy(parsed_file.skipped)
    for plan in plans:
        for reason, count in plan.skipped_counts.items():
            skipped.add_entry(reason, plan.record.title, count)
    return skipped.list_groups()
