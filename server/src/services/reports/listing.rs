//! Search and pagination of long lists.

use sea_orm::sea_query::{Expr, ExprTrait, Func, Query};
use sea_orm::{Condition, ConnectionTrait, PaginatorTrait, SelectorTrait};
use serde::Deserialize;

use crate::error::AppError;
use crate::values::text::Text;

pub const PAGE_SIZE: u64 = 50;
/// Further words are ignored, which bounds the cost of a search for pasted text.
const MAX_SEARCH_WORD_COUNT: usize = 12;

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct ListQuery {
    pub search: Text,
    /// Starts at 1. A value out of range selects the nearest page.
    pub page: u64,
}

#[derive(Clone, Copy)]
pub struct Pagination {
    pub page_number: u64,
    pub page_count: u64,
    pub total_count: u64,
}

impl Pagination {
    pub fn new(requested_page: u64, total_count: u64) -> Self {
        let page_count = Ord::max(total_count.div_ceil(PAGE_SIZE), 1);
        Self { page_number: requested_page.clamp(1, page_count), page_count, total_count }
    }

    pub fn get_start_offset(&self) -> u64 {
        (self.page_number - 1) * PAGE_SIZE
    }

    pub fn get_end_offset(&self) -> u64 {
        Ord::min(self.page_number * PAGE_SIZE, self.total_count)
    }
}

pub struct Page<T> {
    pub items: Vec<T>,
    pub pagination: Pagination,
}

pub async fn fetch_page<'db, C: ConnectionTrait, S: PaginatorTrait<'db, C>>(
    db: &'db C,
    select: S,
    requested_page: u64,
) -> Result<Page<<S::Selector as SelectorTrait>::Item>, AppError> {
    let paginator = select.paginate(db, PAGE_SIZE);
    let pagination = Pagination::new(requested_page, paginator.num_items().await?);
    Ok(Page { items: paginator.fetch_page(pagination.page_number - 1).await?, pagination })
}

/// Matches rows in which each word of `search` is part of one of `columns`, ignoring case and accents.
pub fn match_columns(columns: impl IntoIterator<Item = Expr>, search: &str) -> Condition {
    let joined_columns = Func::cust("concat_ws").args([Expr::val(" ")].into_iter().chain(columns));
    match_folded_text(fold_text(joined_columns), search)
}

/// `folded_text` is a result of the SQL function `fold_search_text`.
pub fn match_folded_text(folded_text: Expr, search: &str) -> Condition {
    // The subquery makes a prepared statement fold each word once instead of once per row.
    let fold_word = |word: &str| Query::select().expr(fold_text(word)).take();
    search
        .replace(',', " ")
        .split_whitespace()
        .take(MAX_SEARCH_WORD_COUNT)
        .map(|word| match_substring(folded_text.clone(), fold_word(word)))
        .fold(Condition::all(), Condition::add)
}

/// Unlike `LIKE`, gives no character of `substring` a special meaning.
pub fn match_substring(text: Expr, substring: impl Into<Expr>) -> Expr {
    Func::cust("strpos").arg(text).arg(substring).gt(0)
}

pub fn fold_text(text: impl Into<Expr>) -> Expr {
    Func::cust("fold_search_text").arg(text).into()
}
