/** The input of both writers. It crosses a process boundary, so it holds plain data only. */
export interface IssueContent {
    id: string;
    number: number;
    /** The calendar date in the user's time zone, as YYYY-MM-DD. */
    date: string;
    sections: IssueSection[];
    /** Absolute path of a .jpg or .png file for each image `src` in the articles. */
    imagePathsBySrc: Record<string, string>;
}

interface IssueSection {
    title: string;
    articles: IssueArticle[];
}

export interface IssueArticle {
    title: string;
    author: string | null;
    url: string | null;
    /** A well-formed BCP 47 tag. */
    language: string | null;
    minutes: number;
    /** Output of `renderArticleHtml`. */
    html: string;
    /** Set for an uploaded PDF, whose original pages replace `html` in the issue's PDF. */
    originalPdf: { path: string; pageCount: number } | null;
}
