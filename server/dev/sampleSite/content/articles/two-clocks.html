<figure>
    <img
        src="/images/two-clocks.png"
        width="1200"
        height="800"
        alt="A causeway curves across wet sand to an island with a clock tower"
    />
    <figcaption>The road to Sallow Holm, an hour after the sea has given it back.</figcaption>
</figure>
<p>
    The tower on Sallow Holm has two faces, one above the other, and they almost never agree. The
    upper one tells the time. The lower one has a single hand and only two words, <em>Open</em> and
    <em>Shut</em>, and it is the one that people look at.
</p>
<p>
    It refers to the road. The island is tied to the mainland by two miles of tarmac laid straight
    on to the sand, and twice a day the sea comes in from both sides and closes over it like a book.
    For about five hours the hundred and forty people who live here cannot leave, and nobody can get
    at them. Then the water slides away, a man in a tractor clears off the weed, and the world
    resumes.
</p>
<p>
    Three years ago the county offered to put an end to all this. There was money for a bridge, a
    low concrete one on forty legs, and it seemed so obviously a kindness that the engineers had
    drawn the lamp posts before anyone thought to ask. I went out in November, in the week the
    island finally gave its answer.
</p>
<h2>Fifty minutes later</h2>
<p>
    The first thing to understand is that the tide does not keep office hours. It follows the moon,
    and the moon comes round about fifty minutes later each day.<sup id="fnref1"
        ><a href="#fn1" role="doc-noteref">1</a></sup
    >
    If the road opens at breakfast on Monday, it opens in the middle of the morning on Thursday and
    at lunch by the weekend. No arrangement that works this week will work next week, though it will
    do nicely the week after.
</p>
<p>
    Islanders carry this in their heads the way other people carry the alphabet. Ask Hester Quill,
    who runs the shop, whether she could manage a dentist’s appointment at three o’clock a month
    from now, and her eyes go briefly to the ceiling. “I could get there,” she says. “I couldn’t get
    back.” For everyone else she chalks the week on a board beside the potatoes.
</p>
<table>
    <caption>
        The board in the shop, for the week of the vote
    </caption>
    <thead>
        <tr>
            <th rowspan="2">Day</th>
            <th colspan="2">Road open</th>
            <th rowspan="2">Post</th>
        </tr>
        <tr>
            <th>From</th>
            <th>Until</th>
        </tr>
    </thead>
    <tbody>
        <tr>
            <td>Monday</td>
            <td>07:10</td>
            <td>14:30</td>
            <td rowspan="2">Morning</td>
        </tr>
        <tr>
            <td>Tuesday</td>
            <td>08:00</td>
            <td>15:20</td>
        </tr>
        <tr>
            <td>Wednesday</td>
            <td>08:50</td>
            <td>16:10</td>
            <td>Noon</td>
        </tr>
        <tr>
            <td>Thursday</td>
            <td colspan="3">Gale expected. Ask Hester.</td>
        </tr>
        <tr>
            <td>Friday</td>
            <td>10:30</td>
            <td>17:50</td>
            <td>Teatime</td>
        </tr>
    </tbody>
</table>
<p>
    Everything bends to the board. The school has nine pupils and a teacher who lives ashore, so
    lessons drift through the fortnight and snap back. The doctor holds a surgery on alternate
    Wednesdays, because on the other Wednesdays she would have to stay for supper. Weddings are
    fixed by almanac. There has been at least one funeral at which the vicar, glancing through the
    vestry window, was heard to pick up speed.
</p>
<p>
    You might expect people who live like this to be anxious about time, and they are the least
    hurried people I have met. A deadline that can be argued with follows you about all day. One
    that is made of seawater can only be met or missed, and once it is missed there is nothing to do
    but put the kettle on.
</p>
<h2>The box on stilts</h2>
<p>
    Visitors take longer to learn. Halfway along the causeway stands a white hut on four tall legs,
    with a ladder, a bench and a telephone. It is there for those who read the warning signs, looked
    at the inch of water shining on the road, and reasoned that they had a fairly large car.
</p>
<figure>
    <img
        src="/images/two-clocks-refuge.png"
        width="1200"
        height="800"
        alt="A hut on stilts with a lit window stands in a moonlit sea"
    />
    <figcaption>The refuge at high water. It has about a dozen guests a year.</figcaption>
</figure>
<p>
    Anders Pell has been fetching them for twenty-six years, in an orange boat that he keeps cleaner
    than his kitchen. He does not think they are stupid. “They expect it to come from the front,
    like at the seaside,” he told me. “It comes from behind. It fills the gullies first, so the bit
    you can see is the last bit to go. By the time it looks bad it’s been bad for twenty minutes.”
</p>
<p>
    There is a visitors’ book in the hut, and I spent a dry hour reading it. The entries follow a
    pattern. They begin with blame, of the signs or the satnav or a person called Martin. They pass
    through a stage of arithmetic concerning the car. And then, surprisingly often, in the third or
    fourth hour, the handwriting loosens and the writer begins to notice birds.
</p>
<blockquote>
    <p>
        Car gone. Meeting gone. Have been watched by a seal since two o’clock. I cannot remember the
        last time nobody could reasonably expect anything of me.
    </p>
</blockquote>
<p>
    Pell was for the bridge. He wanted me to write that down. He has gone out in the dark to people
    standing on their roofs with children in their arms, and he has no patience with anyone who
    finds it picturesque. “It’s a lovely way to live,” he said, “until the night it isn’t.”
</p>
<h2>The case for concrete</h2>
<p>
    Everyone on the island has such a night. For Junia Farrow it was the February her son, then
    four, woke with a rash and a stiff neck at the top of a spring tide, with the cloud too low for
    the helicopter.<sup id="fnref2"><a href="#fn2" role="doc-noteref">2</a></sup> She sat in the car
    at the head of the slipway for two hours and ten minutes with the headlights on the water,
    watching for the first white line to appear. He is fifteen now and plays the drums. She still
    cannot park there.
</p>
<p>
    It was Farrow who wrote to the county, and her argument went well beyond ambulances. You cannot
    hold an ordinary job ashore if you are five hours late every other week. At eleven the children
    go to board in town, and they get used to cinemas and to leaving when they like. Forty years ago
    there were two hundred and ten people here. A third of the houses now have key safes beside the
    door and nobody in them from October to Easter.
</p>
<p>
    “People tell me the tide is what makes us a community,” she said. “And I say, count us. It’s
    making us a smaller one every year.”
</p>
<p>
    Nobody I spoke to thought she was wrong. That was what had made the thing take three years. It
    would have been easy if there had been two camps, but the line ran down the middle of most
    marriages, and in several cases down the middle of one person. The parish council held eleven
    meetings. The minutes of the seventh read, in full, “Discussion continued.”
</p>
<h2>When the road shuts</h2>
<p>
    To see the other side of it you have to stay over a tide. On Tuesday the last visitors left a
    little after three, in a short, nervous procession. I stood by the tower and watched the two
    sheets of water feel their way towards each other and touch. The lower hand clicked over. And
    behind me, all down the street, I heard doors opening.
</p>
<p>
    It was like being backstage after a play. The woman from the tea room came out in her slippers
    and crossed to the pub with half a cake. Children appeared on bicycles in the middle of the
    road. Somebody carried a sofa out of one house and into another. Hester Quill left the shop
    unlocked with a pad on the counter and went to have her hair cut by the harbour master’s wife.
    Every person on the island was now somebody who would still be there at bedtime, and everybody
    knew exactly who that was.
</p>
<p>
    They call it <em>the shut</em>, and they speak of it as other people speak of Sunday. Things are
    saved for it. Choir practice happens in the shut, and so do apologies, since it is hard to keep
    up a quarrel with someone when you are both so plainly not going anywhere. If your boiler fails
    in the shut, no engineer is coming, and so over the years the island has grown its own: a
    retired purser who understands boilers, a sheep farmer who can put in a stitch, a girl of
    seventeen who is trusted with everybody’s passwords.
</p>
<p>
    “We’re not nicer than other people,” said Osric Dunmore, who is eighty-four and winds both
    clocks. “I’ve lived ashore and I’d say we’re slightly worse. But ten hours a day we’re all there
    is. You put up a bridge and I’ll never need to ask my neighbour for anything again. And I won’t,
    you know. I can’t stand the man.”
</p>
<p>
    He took me up the tower to see the works. The tide clock was made by a local blacksmith, who
    took an ordinary movement and added one extra pair of wheels to slow it to the pace of the moon.
    It drifts by a few minutes a month, and it knows nothing about wind, which can hold the sea on
    the road for an extra hour. Dunmore corrects it each morning by looking out of the window and
    giving the hand a push.
</p>
<h2>The count</h2>
<p>
    The gale came on Thursday as advertised, and the vote was held on Friday evening in the school,
    after the road had closed, so that the result would belong to the island for a few hours before
    it belonged to anyone else. I was allowed to stay on the grounds that I could not be removed. A
    hundred and twelve people sat on very small chairs.
</p>
<p>
    There were three choices on the paper, and the third was new. It had been worked out over the
    summer, at Junia Farrow’s kitchen table, by Farrow and Dunmore, who had started meeting in order
    to argue and had run out of things to disagree about. They had made a list of what the bridge
    was actually for. Then they had priced each item separately.
</p>
<ol>
    <li>A resident nurse, with a house and a properly stocked room.</li>
    <li>A high-wheeled rescue vehicle that can cross in four feet of water.</li>
    <li>Barriers at both ends of the causeway, worked by the tide itself.</li>
    <li>A fast cable to the mainland, and six desks in the old net loft.</li>
    <li>Eight cottages, to be let only to people who stay the winter.</li>
</ol>
<p>
    The whole list, with the nurse paid for thirty years, came to a little under half the cost of
    the bridge. The county had been puzzled, since the money was in a budget for bridges, but had
    eventually allowed that the proposal could be regarded as a bridge in the wider sense.
</p>
<p>
    It got seventy-one votes. The real bridge got thirty-three, among them that of Anders Pell, who
    said that he would drive the new vehicle and that he would go on saying he had told them so.
    Eight people voted for nothing to change at all. There was no cheering. Someone began stacking
    the chairs, and then everybody did.
</p>
<p>
    I asked Farrow whether she was sure. She said of course not. There might come a night when four
    feet was not enough, and she would have to live on a very small island with having drawn up the
    list. “But I asked my son what he’d miss, if he went,” she said. “I thought he’d say the beach.
    He said he’d miss the sound when the last car’s gone.”
</p>
<p>
    I had meant to leave first thing on Saturday, and was packed and standing in the street by eight
    before I thought to look at the lower clock. Shut, for more than three hours yet. I felt the old
    mainland panic rise, the train, the connection, the people who would have to be told. Then I
    felt it find nothing to hold on to. Across the road a door opened, and someone asked if I was
    any good at carrying sofas.
</p>
<section class="footnotes" role="doc-endnotes">
    <ol>
        <li id="fn1">
            <p>
                A lunar day lasts about 24 hours and 50 minutes, because the moon moves on in its
                orbit while the earth turns. Most coasts get two high tides in that time.
                <a href="#fnref1" role="doc-backlink">↩</a>
            </p>
        </li>
        <li id="fn2">
            <p>
                Spring tides have nothing to do with the season. They are the larger tides that
                follow each new and full moon. <a href="#fnref2" role="doc-backlink">↩</a>
            </p>
        </li>
    </ol>
</section>
