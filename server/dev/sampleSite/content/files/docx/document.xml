<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>
    <w:p>
        <w:pPr><w:pStyle w:val="Heading1"/></w:pPr>
        <w:r><w:t>How to start a tool library</w:t></w:r>
    </w:p>
    <w:p>
        <w:r><w:t>There are sixty houses in Alder Street, and when we counted, they contained forty-four electric drills. Most had made fewer than a dozen holes. Nobody had a long ladder. These notes are for the several people who have asked how we got from there to a shed with three hundred tools in it, and what we would do differently.</w:t></w:r>
    </w:p>
    <w:p>
        <w:pPr><w:pStyle w:val="Heading2"/></w:pPr>
        <w:r><w:t>Begin with a shelf</w:t></w:r>
    </w:p>
    <w:p>
        <w:r><w:t>Do not form a committee or apply for a grant. Find one dry shelf and one person who is reliably at home on Saturday mornings. Put ten things on the shelf and tell the street. You will learn more in a month of lending than in a year of planning, and if nobody comes you have lost only a shelf.</w:t></w:r>
    </w:p>
    <w:p>
        <w:pPr><w:pStyle w:val="Heading2"/></w:pPr>
        <w:r><w:t>Choose the right things</w:t></w:r>
    </w:p>
    <w:p>
        <w:r><w:t>The ideal item is expensive, bulky and needed once a year. Nobody will walk to the corner to borrow a screwdriver. Our most popular loans are the carpet cleaner, the ladder, the hedge trimmer and the wallpaper steamer, followed at a short distance by a tea urn and a cake tin in the shape of a dinosaur.</w:t></w:r>
    </w:p>
    <w:p>
        <w:r><w:t>Be firm about donations. Everyone has a box of rusty objects that belonged to a late uncle, and they would much prefer you to throw it away than to do so themselves. Thank them, ask about the uncle, and take only what you would borrow yourself. We do not accept chainsaws or anything that has been repaired with tape.</w:t></w:r>
    </w:p>
    <w:p>
        <w:pPr><w:pStyle w:val="Heading2"/></w:pPr>
        <w:r><w:t>Keep the rules short</w:t></w:r>
    </w:p>
    <w:p>
        <w:r><w:t>We started with two pages and are down to three lines. Bring it back in a week. Bring it back clean. If it breaks, tell us, and we will not be cross. The last is the important one. Tools wear out, and a fine only teaches people to return a broken thing quietly to the shelf, where it waits for the next person.</w:t></w:r>
    </w:p>
    <w:p>
        <w:r><w:t>In four years we have lost six items. Over the same period, eleven have come back in better condition than they left, and one spade came back with a new handle and a jar of chutney.</w:t></w:r>
    </w:p>
    <w:p>
        <w:pPr><w:pStyle w:val="Heading2"/></w:pPr>
        <w:r><w:t>Paint everything yellow</w:t></w:r>
    </w:p>
    <w:p>
        <w:r><w:t>Choose a colour that no manufacturer would use and put a broad stripe of it on every handle. This is not to prevent theft. Things go missing because they blend into a garage and are forgotten, and it is very hard to forget something that colour.</w:t></w:r>
    </w:p>
    <w:p>
        <w:pPr><w:pStyle w:val="Heading2"/></w:pPr>
        <w:r><w:t>Leave time for talking</w:t></w:r>
    </w:p>
    <w:p>
        <w:r><w:t>We thought that a loan would take two minutes, and it takes fifteen. Somebody asks for a drill, and is asked what the wall is made of, and does not know; and then a person in the queue turns out to have the same wall, and offers to come round after lunch. For a while we tried to speed this up. We now understand that it is the service, and that the tools are how we get people to come in for it. Buy a kettle.</w:t></w:r>
    </w:p>
</w:body></w:document>
