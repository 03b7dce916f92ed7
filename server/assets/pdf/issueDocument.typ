// Entry point for an issue. `sys.inputs.data` is a PdfIssue as JSON; none of it is evaluated.
#import "article.typ": render-article
#import "contents.typ": render-contents, render-divider
#import "cover.typ": render-cover
#import "theme.typ": apply-theme

#let issue = json(bytes(sys.inputs.data))

#set document(title: issue.title, author: "Inkfold")
#show: apply-theme

#render-cover(issue.cover)
#render-contents(issue)
#for section in issue.sections {
  render-divider(section)
  for article in section.articles {
    render-article(article, section.title)
  }
}
